// The picture of the profile form, with its Add, Change and Remove actions.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BOX_SHADOW, CORNER_RADIUS } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ActionButton } from '../common/ActionButton';
import { ErrorText } from '../common/ErrorText';
import { IconCircle } from '../common/IconCircle';
import { PressableSurface } from '../common/PressableSurface';
import { ProfileAvatar, type AvatarSubject } from '../common/ProfileAvatar';

interface AvatarFieldProps {
  profile: AvatarSubject;
  onChange(avatarKey: string | null): void;
}

export function AvatarField({ profile, onChange }: AvatarFieldProps): ReactNode {
  const { t } = useAppTranslation();
  const { media } = useAccountClient();
  const { runAction, errorText } = useAsyncAction();

  async function chooseAvatar(): Promise<void> {
    const avatarKey = await (await media.loadLibrary()).pickAvatar();
    if (avatarKey) onChange(avatarKey);
  }

  return (
    <View style={styles.field}>
      <PressableSurface
        aria-label={t(profile.avatarKey ? 'media.changePhoto' : 'media.addPhoto')}
        onPress={() => runAction(chooseAvatar)}
        style={styles.button}
      >
        <ProfileAvatar profile={profile} size={110} />
        <View style={styles.badge}>
          <IconCircle icon="camera" size={32} />
        </View>
      </PressableSurface>
      {profile.avatarKey !== null && (
        <ActionButton isCompact variant="text" label={t('media.removePhoto')} onPress={() => onChange(null)} />
      )}
      <ErrorText text={errorText} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: 4 },
  button: { borderRadius: CORNER_RADIUS.pill, boxShadow: BOX_SHADOW.medium },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    borderRadius: CORNER_RADIUS.pill,
    borderWidth: 2,
    borderColor: 'white',
  },
});
