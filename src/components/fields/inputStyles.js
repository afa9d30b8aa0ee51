import { radii, spacing } from '../../styles/theme';

/** The box shared by text inputs and picker buttons. */
export const createInputStyles = (colors) => ({
  box: {
    minHeight: 48,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  padding: { paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.md },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
});
