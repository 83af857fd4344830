import Svg, { Circle, Path } from 'react-native-svg';
import { lightPalette } from '../Themes';

const { accent, card, primary, text } = lightPalette;

/** The kelpie's head on a white disc, the same in both themes. */
const Logo = ({ size = 104 }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 104 104">
    <Circle cx={52} cy={52} r={52} fill={card} />
    <Path d="M32 24 46 40H58L72 24 74 52 61 70H43L30 52Z" fill={primary} />
    <Circle cx={43} cy={52} r={2.8} fill={card} />
    <Circle cx={61} cy={52} r={2.8} fill={card} />
    <Path d="M52 54 61 70 52 78 43 70Z" fill={accent} />
    <Path d="M48 68H56L52 73Z" fill={text} />
  </Svg>
);

export default Logo;
