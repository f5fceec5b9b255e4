// View and Text for elements that only show something. Those of react-native-web run a dozen hooks each, for layout
// events and the responder system. public/index.html has the base styles.
import type { ComponentProps, CSSProperties, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { PlainTextProps, PlainViewProps } from './platformProps';

/** In react-native-web, `StyleSheet` is also the function that resolves styles for a DOM element. */
const resolveStyles = StyleSheet as unknown as (styles: unknown[]) => [className: string, inlineStyle?: CSSProperties];

export function PlainView({ style, testID, ...props }: PlainViewProps): ReactNode {
  const [className, inlineStyle] = resolveStyles([style]);
  return (
    <div
      {...(props as ComponentProps<'div'>)}
      data-testid={testID}
      className={`plain-view ${className}`}
      style={inlineStyle}
    />
  );
}

export function PlainText(props: PlainTextProps): ReactNode {
  const { children, style, testID, numberOfLines, role } = props;
  const isInteractive = props.onPress !== undefined || props.selectable !== undefined;
  // A nested Text learns of its parent from react-native-web's context.
  if (typeof children !== 'string' || isInteractive || role === 'heading' || (numberOfLines ?? 1) > 1)
    return <Text {...props} />;
  const [className, inlineStyle] = resolveStyles([style]);
  return (
    <span
      dir="auto"
      lang={props.lang}
      role={role}
      aria-label={props['aria-label']}
      aria-hidden={props['aria-hidden']}
      aria-live={props['aria-live']}
      data-testid={testID}
      className={`plain-text ${numberOfLines ? 'single-line ' : ''}${className}`}
      style={inlineStyle}
    >
      {children}
    </span>
  );
}
