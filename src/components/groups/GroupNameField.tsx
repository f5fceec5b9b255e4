// The group name input with its validation message.
import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { useAppTranslation } from '../../context/TranslationContext';
import { GROUP_TITLE_LIMIT } from '../../domain/conversation/conversationLimits';
import { validateText } from '../../utils/text';
import { FormField } from '../common/FormField';

export function GroupNameField({
  hasSubmitted,
  ...props
}: TextInputProps & { value: string; hasSubmitted: boolean }): ReactNode {
  const { t } = useAppTranslation();
  const errors = {
    valid: undefined,
    blank: hasSubmitted ? t('groups.errors.nameBlank') : undefined,
    tooLong: t('groups.errors.nameTooLong'),
  };
  return (
    <FormField
      {...props}
      label={t('groups.nameLabel')}
      icon="people-outline"
      limit={GROUP_TITLE_LIMIT}
      errorText={errors[validateText(props.value.trim(), GROUP_TITLE_LIMIT)]}
    />
  );
}
