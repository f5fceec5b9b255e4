// The row that opens the Report sheet for a person or a group.
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { useOverlays } from '../../hooks/useOverlays';
import { SettingsRow } from '../common/SettingsRow';
import { ReportForm, type ReportFormProps } from './ReportForm';

export function ReportRow(props: Omit<ReportFormProps, 'onClose'>): ReactNode {
  const { t } = useAppTranslation();
  const { openSheet } = useOverlays();
  const title = t(`safety.titles.${props.subject.kind}`);
  return (
    <SettingsRow
      isDestructive
      icon="flag-outline"
      label={title}
      onPress={() =>
        openSheet({ title, renderContent: (closeSheet) => <ReportForm {...props} onClose={closeSheet} /> })
      }
    />
  );
}
