import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { ACCENT_PRESETS, parseAccentHex } from './accents';
import { useSettings } from './settings-store';

/** Applies each valid choice at once, so the whole screen is its preview. */
export function AccentPicker() {
  const accentHex = useSettings((settings) => settings.accentHex);
  const [hexText, setHexText] = useState(accentHex);
  const [isEditing, setIsEditing] = useState(false);
  const isPartialHex = /^\s*#?[0-9a-f]{0,5}$/i.test(hexText);
  const hasError = parseAccentHex(hexText) === null && !(isEditing && isPartialHex);

  function updateAccent(text: string) {
    setHexText(text);
    const parsedHex = parseAccentHex(text);
    if (parsedHex !== null) useSettings.setState({ accentHex: parsedHex });
  }

  return (
    <>
      <View role="radiogroup" aria-label="Accent colour" className="flex-row flex-wrap gap-y-2">
        {ACCENT_PRESETS.map(({ name, hex }) => {
          const isSelected = hex === accentHex;
          return (
            <Touchable
              key={hex}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => updateAccent(hex)}
              className="w-1/4 items-center"
            >
              <View className={`rounded-full border-2 p-0.5 ${isSelected ? 'border-text' : 'border-card'}`}>
                <View
                  className="h-10 w-10 items-center justify-center rounded-full"
                  style={{ backgroundColor: hex }}
                >
                  {isSelected && <Icon icon={Check} color="onAccent" />}
                </View>
              </View>
            </Touchable>
          );
        })}
      </View>
      <Field
        label="Custom colour"
        placeholder="#RRGGBB"
        value={hexText}
        onChangeText={updateAccent}
        onFocus={() => setIsEditing(true)}
        onBlur={() => setIsEditing(false)}
        error={hasError ? 'Enter six hex digits, such as #E4572E.' : undefined}
        trailing={<View className="mr-2 h-7 w-7 rounded-full border border-accentBorder bg-accent" />}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </>
  );
}
