import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import {StyleSheet, Text} from 'react-native';
import {TYPE} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';

const TONES = [
  'text',
  'muted',
  'accentText',
  'danger',
  'success',
  'praise',
  'onAccent',
  'onChip',
  'onDanger',
];

// Without `minWidth`, a browser lets one long word push its neighbours off the screen.
const types = StyleSheet.create(
  mapValues(TYPE, type => ({...type, minWidth: 0})),
);
export const useTones = themedStyles(colors =>
  mapValues(pick(colors, TONES), color => ({color})),
);

export default function AppText({
  type = 'body',
  tone = 'text',
  style,
  ...props
}) {
  return <Text style={[types[type], useTones()[tone], style]} {...props} />;
}
