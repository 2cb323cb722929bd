import type {ReactElement} from 'react';
import Svg, {Path, Circle} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgCuisinePizza(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 96 96" {...props}>
            <Path
                fill="#FFC93C"
                d="M26.267 17.806q32.858-4.044 57.063 18.541L38.802 86.018q-4.399 3.828-5.707-1.854Z"
            />
            <Path fill="#EBA421" d="M83.33 36.347 38.802 86.018q-4.399 3.828-5.065-.594l44.196-51.882Z" />
            <Path
                fill="#E5482B"
                d="M26.267 17.806q33.167-4.995 57.063 18.541l-5.8 6.527Q56.342 22.321 27.122 26.496Z"
            />
            <Path
                fill="none"
                stroke="#E39A45"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={12}
                d="M28.145 15.262Q60.36 9.958 83.306 33.185"
            />
            <Path
                fill="none"
                stroke="#F4C27A"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={3}
                d="M35.242 12.836q11.852-.88 22.468 2.044"
            />
            <Circle cx={37} cy={40} r={7} fill="#E5482B" transform="rotate(18 44.843 47.5)" />
            <Circle cx={34.9} cy={38.25} r={1.1} fill="#B9321C" transform="rotate(18 44.843 47.5)" />
            <Circle cx={39.66} cy={40} r={1} fill="#B9321C" transform="rotate(18 44.843 47.5)" />
            <Circle cx={36.3} cy={42.94} r={0.9} fill="#B9321C" transform="rotate(18 44.843 47.5)" />
            <Circle cx={58} cy={43} r={6.5} fill="#E5482B" transform="rotate(18 44.843 47.5)" />
            <Circle cx={56.05} cy={41.38} r={1.1} fill="#B9321C" transform="rotate(18 44.843 47.5)" />
            <Circle cx={60.47} cy={43} r={1} fill="#B9321C" transform="rotate(18 44.843 47.5)" />
            <Circle cx={57.35} cy={45.73} r={0.9} fill="#B9321C" transform="rotate(18 44.843 47.5)" />
            <Circle cx={46} cy={63} r={6.5} fill="#E5482B" transform="rotate(18 44.843 47.5)" />
            <Circle cx={44.05} cy={61.38} r={1.1} fill="#B9321C" transform="rotate(18 44.843 47.5)" />
            <Circle cx={48.47} cy={63} r={1} fill="#B9321C" transform="rotate(18 44.843 47.5)" />
            <Circle cx={45.35} cy={65.73} r={0.9} fill="#B9321C" transform="rotate(18 44.843 47.5)" />
            <Path
                fill="#2F8A46"
                d="M41.39 52.161c-4.476 1.832-8.362-1.965-8.51-6.649 4.58-.99 9.205 1.862 8.51 6.65M51.09 38.49c-1.196-3.85 2.24-6.8 6.138-6.583.49 3.875-2.214 7.507-6.138 6.582M49.998 61.267c-.489-3.84 3.25-6.056 6.9-5.2-.183 3.745-3.344 6.728-6.9 5.2"
            />
            <Circle cx={47.5} cy={76} r={1.8} fill="#FFE08A" transform="rotate(18 44.843 47.5)" />
            <Circle cx={66} cy={34} r={1.6} fill="#FFE08A" transform="rotate(18 44.843 47.5)" />
            <Circle cx={49} cy={50} r={1.7} fill="#FFE08A" transform="rotate(18 44.843 47.5)" />
        </Svg>
    );
}
