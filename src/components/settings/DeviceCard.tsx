// One signed-in device, with Sign out unless it is this one.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, PRIMARY_GRADIENT } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { useDateFormat } from '../../context/DateFormatContext';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { Device } from '../../domain/account/user';
import { useOverlays } from '../../hooks/useOverlays';
import { revokeDevice } from '../../services/account/deviceList';
import { GlassCard } from '../common/GlassCard';
import { GradientView } from '../common/GradientView';
import { IconButton } from '../common/IconButton';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';

export function DeviceCard({ device }: { device: Device }): ReactNode {
  const { t } = useAppTranslation();
  const { formatDate } = useDateFormat();
  const client = useAccountClient();
  const { selectedFill } = usePalette();
  const { requestConfirmation } = useOverlays();
  const [isRevoking, setIsRevoking] = useState(false);
  const isCurrent = device.id === client.deviceId;

  function confirmSignOut(): void {
    requestConfirmation({
      title: t('settings.devices.signOutTitle', { name: device.name }),
      body: t('settings.devices.signOutBody'),
      confirmLabel: t('profile.signOut'),
      icon: 'log-out-outline',
      onConfirm() {
        setIsRevoking(true);
        return revokeDevice(client, device.id).finally(() => setIsRevoking(false));
      },
    });
  }

  return (
    <GlassCard testID="device-row" role="group" aria-label={device.name} style={styles.card}>
      <View style={[styles.tile, { backgroundColor: selectedFill }]}>
        <ThemedIcon
          name={device.platform === 'desktop' ? 'desktop-outline' : 'phone-portrait-outline'}
          size={22}
          tone="accent"
        />
      </View>
      <View style={styles.details}>
        <View style={styles.nameLine}>
          <ThemedText variant="strong" style={styles.name}>
            {device.name}
          </ThemedText>
          {isCurrent && (
            <GradientView colors={PRIMARY_GRADIENT} style={styles.pill}>
              <ThemedText variant="captionStrong" tone="inverse">
                {t('settings.devices.thisDevice')}
              </ThemedText>
            </GradientView>
          )}
        </View>
        <ThemedText variant="detail">{t(`settings.devices.platforms.${device.platform}`)}</ThemedText>
        <ThemedText variant="detail" tone="secondary">
          {t('settings.devices.lastSeen', { time: formatDate(device.lastSeenAt, 'dateTime') })}
        </ThemedText>
      </View>
      {!isCurrent && (
        <IconButton
          icon="log-out-outline"
          tone="destructive"
          label={t('profile.signOut')}
          accessibilityHint={device.name}
          disabled={isRevoking}
          onPress={confirmSignOut}
        />
      )}
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  tile: { width: 48, height: 48, borderRadius: CORNER_RADIUS.control, alignItems: 'center', justifyContent: 'center' },
  details: { flex: 1 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  name: { flexShrink: 1 },
  pill: { maxWidth: '100%', paddingHorizontal: 8, paddingVertical: 1, borderRadius: CORNER_RADIUS.small },
});
