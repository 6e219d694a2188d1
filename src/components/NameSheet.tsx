import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { COMMON_TEXT, NAME_ERROR_TEXT } from '@/constants/commonText';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { FONTS, RADIUS, SIZE, SPACING, TYPOGRAPHY } from '@/design/tokens';
import { countCodePoints, MAXIMUM_NAME_LENGTH, normalizeName, validateName } from '@/storage/names';

import { Caption } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface NameSheetProps {
  readonly title: string;
  readonly fieldLabel: string;
  readonly initialValue: string;
  readonly placeholder?: string;
  readonly isOptional?: boolean;
  readonly submitLabel: string;
  readonly extraButton?: ReactNode;
  /** Receives the normalized name. Returning false keeps the sheet open with a write error. */
  readonly onSubmit: (name: string) => boolean;
  readonly onClose: () => void;
}

export function NameSheet(props: NameSheetProps) {
  const { title, fieldLabel, initialValue, placeholder, isOptional, submitLabel, onClose } = props;
  const { colors, scheme } = useTheme();
  const [text, setText] = useState(initialValue);
  const [rejectedText, setRejectedText] = useState<string | null>(null);

  const nameError = validateName(text);
  const isValid = nameError === null || (nameError === 'empty' && isOptional);
  // An empty field is an error only on submission, so that clearing it to type anew is not.
  const submissionError = isValid ? 'write-failed' : nameError;
  const error = rejectedText === text || nameError === 'too-long' ? submissionError : null;

  const submit = () => {
    if (isValid && props.onSubmit(normalizeName(text))) onClose();
    else setRejectedText(text);
  };

  return (
    <Sheet title={title} onDismiss={text === initialValue ? onClose : undefined}>
      <View style={styles.field}>
        <View style={layout.spacedRow}>
          <Caption>{fieldLabel}</Caption>
          <Caption isNumeric aria-hidden>
            {`${countCodePoints(normalizeName(text))}/${MAXIMUM_NAME_LENGTH}`}
          </Caption>
        </View>
        <TextInput
          aria-label={fieldLabel}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
          placeholder={placeholder}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance={scheme}
          autoFocus
          clearButtonMode="while-editing"
          returnKeyType="done"
          submitBehavior="submit"
          style={[
            styles.input,
            { color: colors.textPrimary, backgroundColor: colors.background },
            { borderColor: error ? colors.errorText : colors.accent },
          ]}
        />
        {error && (
          <Caption role="alert" color="errorText">
            {NAME_ERROR_TEXT[error]}
          </Caption>
        )}
      </View>
      <View style={layout.row}>
        {props.extraButton}
        <Button label={COMMON_TEXT.cancel} variant="secondary" onPress={onClose} />
        <Button label={submitLabel} onPress={submit} style={layout.fill} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.small,
    borderWidth: 1.5,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
