// The content of the Report sheet: a reason, a comment, what the operator receives, and the offer to block or leave.
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { isDeletedProfile } from '../../domain/account/contactLinks';
import type { PublicProfile } from '../../domain/account/user';
import {
  REPORT_COMMENT_LIMIT,
  REPORT_REASONS,
  submitReportContract,
  type ReportReason,
  type ReportSubject,
} from '../../domain/report/reportCallables';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useChat } from '../../hooks/useChat';
import { useContactRelation } from '../../hooks/useContactEntries';
import { useOverlays } from '../../hooks/useOverlays';
import { useUnsavedWork } from '../../hooks/useUnsavedWork';
import { validateText } from '../../utils/text';
import { ActionButton } from '../common/ActionButton';
import { ErrorText } from '../common/ErrorText';
import { FormField } from '../common/FormField';
import { InlineBanner } from '../common/InlineBanner';
import { RadioCards } from '../common/OptionCards';
import { ScrollColumn } from '../common/ScrollColumn';
import { SettingsRow } from '../common/SettingsRow';

export interface ReportFormProps {
  subject: ReportSubject;
  /** The reported person, or the sender of the reported message. */
  person?: PublicProfile;
  onClose(): void;
}

export function ReportForm({ subject, person, onClose }: ReportFormProps): ReactNode {
  const { t } = useAppTranslation();
  const { adapters, callFunction, contacts, messaging } = useAccountClient();
  const { showToast } = useOverlays();
  // One id for every attempt, so that a retry does not send a second report.
  const [reportId] = useState(adapters.generateId);
  const [reason, setReason] = useState<ReportReason>('spam');
  const [comment, setComment] = useState('');
  const [shouldBlock, setShouldBlock] = useState(false);
  const [shouldLeave, setShouldLeave] = useState(false);
  const { runAction, isPending, errorText } = useAsyncAction();
  const chat = useChat(subject.kind === 'user' ? '' : subject.conversationId);
  const canBlock = useContactRelation(person?.id) !== 'blocked' && person && !isDeletedProfile(person);
  const canLeave = chat?.kind === 'group' && chat.isMember;
  const isTooLong = validateText(comment.trim(), REPORT_COMMENT_LIMIT) === 'tooLong';
  useUnsavedWork(comment.trim() !== '');

  async function sendReport(): Promise<void> {
    if (isTooLong) return;
    await callFunction(submitReportContract, { reportId, subject, reason, comment });
    if (canBlock && shouldBlock) await contacts.updateLink(person.id, 'block');
    if (canLeave && shouldLeave) await messaging.updateGroup(chat.id, { action: 'leave' });
    onClose();
    showToast({ title: t('safety.sent') });
  }

  return (
    <ScrollColumn>
      <RadioCards<ReportReason>
        label={t('safety.reason')}
        values={REPORT_REASONS}
        selectedValue={reason}
        getLabel={(value) => t(`safety.reasons.${value}`)}
        onSelect={setReason}
      />
      <FormField
        multiline
        label={t('safety.comment')}
        limit={REPORT_COMMENT_LIMIT}
        value={comment}
        errorText={isTooLong ? t('safety.errors.commentTooLong') : undefined}
        onChangeText={setComment}
        style={styles.comment}
      />
      <InlineBanner
        icon="information-circle-outline"
        hasMargin={false}
        text={t(`safety.disclosures.${subject.kind}`)}
      />
      {canBlock && (
        <SettingsRow
          icon="ban-outline"
          label={t('safety.alsoBlock', { name: person.displayName })}
          isChecked={shouldBlock}
          onPress={() => setShouldBlock(!shouldBlock)}
        />
      )}
      {canLeave && (
        <SettingsRow
          icon="exit-outline"
          label={t('safety.alsoLeave')}
          isChecked={shouldLeave}
          onPress={() => setShouldLeave(!shouldLeave)}
        />
      )}
      <ErrorText text={errorText} />
      <ActionButton
        variant="destructive"
        label={t('safety.send')}
        isPending={isPending}
        onPress={() => runAction(sendReport)}
      />
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  comment: { height: 68, paddingVertical: 10, textAlignVertical: 'top' },
});
