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
  'onAccent',
  'onChip',
  'onDanger',
];

const types = StyleSheet.create(TYPE);
const useTones = themedStyles(colors =>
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
