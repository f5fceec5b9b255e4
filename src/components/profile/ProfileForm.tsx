// The display name and handle form of Profile Setup and Edit profile.
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { DISPLAY_NAME_LIMIT } from '../../domain/account/accountLimits';
import { hasErrorReason } from '../../domain/common/errors';
import { handleSchema } from '../../domain/common/inputSchemas';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUnsavedWork } from '../../hooks/useUnsavedWork';
import { validateText } from '../../utils/text';
import { ActionButton } from '../common/ActionButton';
import { ErrorText } from '../common/ErrorText';
import { FormField } from '../common/FormField';
import { AvatarField } from '../media/AvatarField';

export function ProfileForm({ onSaved }: { onSaved?(): void }): ReactNode {
  const { t } = useAppTranslation();
  const { profile, media, userId } = useAccountClient();
  const { user } = useStore(profile.store);
  // A field is `undefined` until it is edited, and follows changes from other devices until then.
  const [editedName, setEditedName] = useState<string>();
  const [editedHandle, setEditedHandle] = useState<string>();
  const [newAvatarKey, setNewAvatarKey] = useState<string | null>();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { runAction, isPending, error, errorText, clearError } = useAsyncAction();
  const nameRef = useRef<TextInput>(null);
  const handleRef = useRef<TextInput>(null);

  const nameInput = editedName ?? user?.displayName ?? '';
  const handleInput = editedHandle ?? user?.handle ?? '';
  const displayName = nameInput.trim();
  const avatarKey = newAvatarKey === undefined ? (user?.avatarKey ?? null) : newAvatarKey;
  const nameValidity = validateText(displayName, DISPLAY_NAME_LIMIT);
  const nameErrors = {
    valid: undefined,
    blank: hasSubmitted ? t('profile.errors.nameBlank') : undefined,
    tooLong: t('profile.errors.nameTooLong'),
  };
  const handle = handleSchema.safeParse(handleInput).data;
  const isHandleTaken = hasErrorReason(error, 'profile.errors.handleTaken');
  const handleFormatError = hasSubmitted && !handle ? t('profile.errors.handleInvalid') : undefined;
  useUnsavedWork(displayName !== user?.displayName || handle !== user.handle || newAvatarKey !== undefined);

  function submitProfile(): void {
    setHasSubmitted(true);
    if (nameValidity !== 'valid') return nameRef.current?.focus();
    if (!handle) return handleRef.current?.focus();
    void runAction(async () => {
      if (newAvatarKey) await (await media.loadLibrary()).uploadAvatarObject(newAvatarKey);
      if (handle !== user?.handle) await profile.saveProfile({ displayName, handle });
      if (user && displayName !== user.displayName) profile.updateProfile({ displayName });
      if (newAvatarKey !== undefined) profile.updateProfile({ avatarKey });
      onSaved?.();
    });
  }

  return (
    <View style={styles.form}>
      <AvatarField profile={{ id: userId, displayName, avatarKey }} onChange={setNewAvatarKey} />
      <FormField
        ref={nameRef}
        autoFocus={!user}
        blurOnSubmit={false}
        label={t('profile.displayName')}
        icon="person-outline"
        autoComplete="name"
        limit={DISPLAY_NAME_LIMIT}
        value={nameInput}
        errorText={nameErrors[nameValidity]}
        onChangeText={setEditedName}
        onSubmitEditing={handleInput ? submitProfile : () => handleRef.current?.focus()}
      />
      <FormField
        ref={handleRef}
        blurOnSubmit={false}
        label={t('profile.handle')}
        icon="at-outline"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        value={handleInput}
        helpText={t('profile.handleHelp')}
        errorText={isHandleTaken ? errorText : handleFormatError}
        onChangeText={(text) => {
          setEditedHandle(text);
          clearError();
        }}
        onSubmitEditing={submitProfile}
      />
      {!isHandleTaken && <ErrorText text={errorText} />}
      <ActionButton label={t('common.save')} isPending={isPending} onPress={submitProfile} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: 16 } });
