import type { ReactElement } from 'react';
import type { FieldOption } from '../../components/Field';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackScreen } from '../../components/StackScreen';
import { SwitchRow } from '../../components/SwitchRow';
import { useDisplaySettings, type DisplaySettings } from '../../theme/display-settings';
import { DisplaySample } from './DisplaySample';
import { TextSizePicker } from './TextSizePicker';

const themeOptions: FieldOption<DisplaySettings['theme']>[] = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const switchTexts = {
  isMuted: {
    icon: 'palette',
    title: 'Soft colours',
    subtitle: 'Everything is less bright.',
  },
  showsOneTask: {
    icon: 'square',
    title: 'One task at a time',
    subtitle: 'Today hides the long list.',
  },
  hidesStars: { icon: 'star', title: 'Hide stars on Today', subtitle: 'You still earn them.' },
  isMotionReduced: {
    icon: 'pause-circle',
    title: 'Less movement',
    subtitle: 'Screens do not slide.',
  },
  hasHaptics: {
    icon: 'vibrate',
    title: 'Vibration',
    subtitle: 'Some buttons buzz.',
  },
} as const;

function SettingSwitch({ name }: { name: keyof typeof switchTexts }): ReactElement {
  const { settings, updateSettings } = useDisplaySettings();
  return (
    <SwitchRow
      {...switchTexts[name]}
      value={settings[name]}
      onChange={(value) => updateSettings({ [name]: value })}
    />
  );
}

export function DisplaySettingsScreen(): ReactElement {
  const { settings, updateSettings } = useDisplaySettings();

  return (
    <StackScreen title="How the app looks">
      <SectionHeader title="Text size" />
      <TextSizePicker />
      <SectionHeader title="Colours" />
      <SegmentedControl
        label="Light or dark"
        options={themeOptions}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
      <ListGroup>
        <SettingSwitch name="isMuted" />
      </ListGroup>
      <DisplaySample />
      <ListGroup>
        <SettingSwitch name="showsOneTask" />
        <SettingSwitch name="hidesStars" />
      </ListGroup>
      <SectionHeader title="Movement" />
      <ListGroup>
        <SettingSwitch name="isMotionReduced" />
        <SettingSwitch name="hasHaptics" />
      </ListGroup>
    </StackScreen>
  );
}
