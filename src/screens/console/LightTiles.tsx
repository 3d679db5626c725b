import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { LIGHTS, type Light } from '../../domain/vocabulary';
import { lightCaption } from '../../i18n/phrases';
import { buzz } from '../../services/haptics';
import { HAZARD_EMBLEMS } from '../../theme/symbols';
import { halo } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import DeskKey from './DeskKey';
import { isLinked, useDispatch, useLesson } from './useLesson';

export default function LightTiles({ style }: { style: StyleProp<ViewStyle> }) {
  return (
    <View style={style}>
      {LIGHTS.map((light) => (
        <LightTile key={light} light={light} />
      ))}
    </View>
  );
}

function LightTile({ light }: { light: Light }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isLit = useLesson(({ lights }) => lights.includes(light));
  const { glyph, tone } = HAZARD_EMBLEMS[light];
  const color = useTheme()[tone];
  const ink = isLit ? 'onFill' : 'muted';
  return (
    <DeskKey
      role="switch"
      label={t(`hazard.${light}`)}
      aria-checked={isLit}
      disabled={!useLesson(isLinked)}
      glyph={glyph}
      glyphInk={ink}
      caption={lightCaption(t, light)}
      captionInk={ink}
      style={isLit && { borderColor: color, backgroundColor: color, boxShadow: `0 0 14px ${halo(color)}` }}
      onPress={() => {
        dispatch({ type: 'toggleLight', light });
        buzz(isLit ? 'lightOff' : 'lightOn');
      }}
    />
  );
}
