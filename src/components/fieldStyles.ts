import { themedStyles } from '../theme/useTheme';

export const useFieldStyles = themedStyles((theme) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: theme.outline,
    outlineColor: theme.accent,
    backgroundColor: theme.surface,
  },
  text: { fontSize: 16, color: theme.text },
  multiline: { minHeight: 88, paddingVertical: 12, textAlignVertical: 'top' },
  invalid: { borderColor: theme.error, outlineColor: theme.error },
}));
