import { BROWSER_TEXT_SCALE } from '../../theme/browserTextScale';
import { lettering, radius, space, themedStyles, touch } from '../../theme/theme';

/** The filled box that every kind of field shares. */
export const useInputStyles = themedStyles(({ color, tone }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touch.normal,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: color.outline,
    backgroundColor: color.well,
  },
  padded: { gap: space[8], paddingHorizontal: space[12] },
  focused: { borderColor: tone.brand.solid, boxShadow: `0 0 0 1px ${tone.brand.solid}` },
  invalid: { borderColor: tone.brick.solid, boxShadow: `0 0 0 1px ${tone.brick.solid}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touch.normal,
    paddingHorizontal: space[12],
    fontSize: lettering.regular.fontSize * BROWSER_TEXT_SCALE,
    color: color.ink,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
