import { StyleSheet, View } from 'react-native';
import { layout } from '@/design/layout';
import { colours, radius, space, tint } from '@/design/tokens';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** Picks one of a few `options`, each `{ value, label, icon? }`. */
export function ChoiceGroup({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[layout.tightRow, styles.option, chosen && styles.chosen]}
          >
            {option.icon && <Icon icon={option.icon} tone={chosen ? 'accent' : 'muted'} />}
            <Text variant="strong" tone={chosen ? 'accent' : 'soft'} style={layout.shrink}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colours.hairline,
  },
  chosen: { borderColor: tint('accent', 0.6), backgroundColor: tint('accent', 0.1) },
});
