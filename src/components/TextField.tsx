import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface TextFieldProps extends FieldProps, BareTextInputProps {
  /** A button or a unit at the right edge. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  icon,
  error,
  hint,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      icon={icon}
      error={error}
      hint={hint}
      isFocused={isFocused}
    >
      <BareTextInput
        aria-label={label}
        style={inputProps.multiline && styles.multiline}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 140,
    maxHeight: 240,
    paddingTop: 16,
    paddingBottom: 16,
    paddingRight: 8,
    verticalAlign: 'top',
  },
});
