// Links to the operator's terms, privacy policy and support address: rows for Me, and a line for sign-in.
import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { useAppServices } from '../../context/AppContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { IconName } from '../../types/overlays';
import { PressableSurface } from '../common/PressableSurface';
import { SectionLabel } from '../common/SectionLabel';
import { SettingsRow } from '../common/SettingsRow';
import { ThemedText } from '../common/ThemedText';

interface OperatorLink {
  icon: IconName;
  label: string;
  description?: string;
  onPress(): void;
}

/** Omits what the operator has not set. */
function useOperatorLinks(): OperatorLink[] {
  const { t } = useAppTranslation();
  const { operator, reportError } = useAppServices().adapters;
  const { termsUrl, privacyUrl, supportEmail } = operator;
  const buildLink = (url: string | undefined, fields: Omit<OperatorLink, 'onPress'>): OperatorLink[] =>
    url
      ? [{ ...fields, onPress: () => Linking.openURL(url).catch((error: unknown) => reportError('openURL', error)) }]
      : [];
  return [
    ...buildLink(termsUrl, { icon: 'document-text-outline', label: t('safety.terms') }),
    ...buildLink(privacyUrl, { icon: 'shield-checkmark-outline', label: t('safety.privacy') }),
    ...buildLink(supportEmail && `mailto:${supportEmail}`, {
      icon: 'help-buoy-outline',
      label: t('safety.support'),
      description: supportEmail,
    }),
  ];
}

export function OperatorRows(): ReactNode {
  const { t } = useAppTranslation();
  const links = useOperatorLinks();
  return (
    <>
      {links.length > 0 && <SectionLabel text={t('safety.aboutSection')} />}
      {links.map((link) => (
        <SettingsRow key={link.icon} {...link} />
      ))}
    </>
  );
}

export function OperatorLinkLine(): ReactNode {
  const { t } = useAppTranslation();
  const { termsUrl } = useAppServices().adapters.operator;
  const links = useOperatorLinks();
  if (links.length === 0) return null;
  return (
    <View style={styles.footer}>
      {termsUrl && (
        <ThemedText variant="detail" tone="secondary" style={styles.consent}>
          {t('safety.consent')}
        </ThemedText>
      )}
      <View style={styles.line}>
        {links.map(({ label, onPress }) => (
          <PressableSurface key={label} aria-label={label} onPress={onPress} style={styles.link}>
            <ThemedText variant="detail" tone="accent" style={styles.linkText}>
              {label}
            </ThemedText>
          </PressableSurface>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginBottom: -14 },
  consent: { textAlign: 'center' },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: {
    minHeight: LAYOUT.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: CORNER_RADIUS.small,
  },
  linkText: { textDecorationLine: 'underline' },
});
