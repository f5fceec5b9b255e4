// A labelled input with its help text, error and length counter.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextLimit } from '../../utils/text';
import { ErrorText } from './ErrorText';
import { InputBox, type InputBoxProps } from './InputBox';
import { LengthCounter } from './LengthCounter';
import { ThemedText } from './ThemedText';

interface FormFieldProps extends InputBoxProps {
  value: string;
  helpText?: string;
  errorText?: string;
  limit?: TextLimit;
}

export function FormField({ helpText, errorText, limit, ...props }: FormFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <ThemedText aria-hidden variant="label">
          {props.label}
        </ThemedText>
        {limit && <LengthCounter text={props.value} limit={limit} />}
      </View>
      <InputBox {...props} isInvalid={Boolean(errorText)} />
      <ErrorText text={errorText} />
      {helpText !== undefined && !errorText && (
        <ThemedText variant="detail" tone="secondary">
          {helpText}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, labelRow: { flexDirection: 'row', alignItems: 'center' } });
