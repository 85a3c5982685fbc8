import LibrarySlider, { type SliderProps } from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

// The library notes where its track is at each layout, which may be while the screen is sliding in.
// It looks again only after the window is resized or scrolled.
const measureAgain = () => window.dispatchEvent(new Event('resize'));

export function Slider({ style, ...slider }: SliderProps) {
  return (
    <View onPointerDown={measureAgain} style={style}>
      <LibrarySlider {...slider} style={StyleSheet.absoluteFill} />
    </View>
  );
}
