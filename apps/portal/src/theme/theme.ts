import { colors, fontFamily, radius, spacing, typography } from '@daily-routine/design/tokens';
import { colorsTuple, createTheme, rem, type MantineThemeComponents } from '@mantine/core';
import { createElement } from 'react';
import { Icon } from '../components/Icon';
import classes from './overrides.module.css';
import { resolveVariantColors } from './variant-colors';

const { light, dark } = colors;
const { display, title, heading, body, caption } = typography;
const fontStack = `'${fontFamily} Variable', system-ui, sans-serif`;

const inputNames = ['DatePickerInput', 'InputBase', 'TextInput', 'Textarea'];

const selectProps = {
  size: 'md',
  rightSection: createElement(Icon, { name: 'caret-down', size: 16 }),
  rightSectionWidth: 30,
  rightSectionPointerEvents: 'none',
};

// Plain objects, because `Component.extend` would put every themed component in the entry chunk.
const components: MantineThemeComponents = {
  ...Object.fromEntries(inputNames.map((name) => [name, { defaultProps: { size: 'md' } }])),
  ActionIcon: {
    defaultProps: { size: 44, radius: 'xl', variant: 'subtle', color: 'gray' },
    classNames: { root: classes.actionIcon },
  },
  Anchor: { defaultProps: { fw: 500 } },
  Badge: { defaultProps: { variant: 'light', size: 'lg' }, classNames: { root: classes.badge } },
  Button: {
    defaultProps: { size: 'md', radius: 'xl', variant: 'filled' },
    classNames: { root: classes.button, inner: classes.buttonInner },
  },
  Checkbox: {
    defaultProps: { size: 'md', radius: 'xs', iconColor: 'var(--color-on-primary)' },
    classNames: { input: classes.choiceInput },
  },
  Input: { classNames: { wrapper: classes.inputWrapper, input: classes.input } },
  InputWrapper: {
    defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
    classNames: {
      label: classes.inputLabel,
      description: classes.inputNote,
      error: classes.inputNote,
    },
  },
  Menu: {
    defaultProps: { position: 'bottom-end', withInitialFocusPlaceholder: false },
    classNames: { dropdown: classes.dropdown, item: classes.menuItem },
  },
  NativeSelect: { defaultProps: selectProps },
  Pagination: {
    defaultProps: { radius: 'xl', size: 'lg' },
    classNames: { control: classes.pageControl },
  },
  Popover: {
    defaultProps: { radius: 'md', shadow: 'md' },
    classNames: { dropdown: classes.dropdown },
  },
  Progress: { defaultProps: { radius: 'xl' } },
  Radio: {
    defaultProps: { size: 'md', iconColor: 'var(--color-on-primary)' },
    classNames: { radio: classes.choiceInput },
  },
  SegmentedControl: {
    defaultProps: { size: 'md', withItemsBorders: false },
    classNames: {
      root: classes.segments,
      indicator: classes.segmentIndicator,
      label: classes.segmentLabel,
    },
  },
  Select: {
    defaultProps: {
      ...selectProps,
      rightSectionWidth: 44,
      allowDeselect: false,
      checkIconPosition: 'right',
    },
    classNames: { dropdown: classes.dropdown, option: classes.option },
  },
  Switch: {
    defaultProps: { size: 'md', withThumbIndicator: false },
    classNames: { track: classes.switchTrack, thumb: classes.switchThumb },
  },
  Table: {
    defaultProps: { verticalSpacing: 'md', horizontalSpacing: 'md', fz: 'md' },
    classNames: { th: classes.tableHeader },
  },
};

function createHeadingSize(style: { fontSize: number; lineHeight: number }): {
  fontSize: string;
  lineHeight: string;
} {
  return { fontSize: rem(style.fontSize), lineHeight: String(style.lineHeight / style.fontSize) };
}

export const theme = createTheme({
  fontFamily: fontStack,
  fontSizes: {
    xs: rem(13),
    sm: rem(caption.fontSize),
    md: rem(body.fontSize),
    lg: rem(heading.fontSize),
    xl: rem(title.fontSize),
  },
  lineHeights: { xs: '1.35', sm: '1.36', md: '1.44', lg: '1.35', xl: '1.27' },
  headings: {
    fontFamily: fontStack,
    fontWeight: String(title.fontWeight),
    sizes: {
      h1: createHeadingSize(display),
      h2: createHeadingSize(title),
      h3: createHeadingSize(heading),
      h4: createHeadingSize(body),
    },
  },
  spacing: Object.fromEntries(Object.entries(spacing).map(([name, value]) => [name, rem(value)])),
  radius: {
    xs: rem(7),
    sm: rem(10),
    md: rem(radius.control),
    lg: rem(radius.card),
    xl: rem(radius.pill),
  },
  defaultRadius: 'md',
  shadows: { md: '0 8px 28px rgb(20 26 30 / 14%)' },
  black: light.text,
  primaryColor: 'primary',
  colors: {
    primary: colorsTuple('var(--color-primary)'),
    urgent: colorsTuple('var(--color-urgent)'),
    star: colorsTuple('var(--color-star)'),
    // Mantine's stylesheets take neutral colours from `gray` in the light scheme and `dark` in the dark one.
    gray: [
      light.background,
      light.surfaceMuted,
      light.surfaceMuted,
      light.divider,
      light.outline,
      light.outline,
      light.textMuted,
      light.textMuted,
      light.text,
      light.text,
    ],
    dark: [
      dark.text,
      dark.textMuted,
      dark.textMuted,
      dark.outline,
      dark.divider,
      dark.surfaceMuted,
      dark.surface,
      dark.surfaceMuted,
      dark.background,
      dark.background,
    ],
  },
  variantColorResolver: resolveVariantColors,
  cursorType: 'pointer',
  respectReducedMotion: true,
  components,
});
