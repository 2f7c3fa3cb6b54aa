import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

/** The app icon. Its colours are the same in both themes. */
export function AppMark({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 108 108">
        <Rect width={108} height={108} rx={24} fill="#C2410C" />
        <G fill="#FFF6EA">
          <Rect x={24} y={26} width={35} height={23} rx={2} />
          <Rect x={63} y={26} width={21} height={23} rx={2} />
          <Rect x={24} y={59} width={19} height={23} rx={2} />
          <Rect x={47} y={59} width={19} height={23} rx={2} />
          <Rect x={70} y={59} width={14} height={23} rx={2} opacity={0.45} />
        </G>
        <Path d="M16 54H92" stroke="#1F1B16" strokeWidth={4} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
