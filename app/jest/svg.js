// The bundler turns an SVG file into a component.
export { Svg as default } from 'react-native-svg';
