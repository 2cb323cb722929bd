import type {ReactElement} from 'react';
import Svg, {Path, Ellipse, Rect, Circle} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgCuisineCurry(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 96 96" {...props}>
            <Path
                fill="none"
                stroke="#B4BDC4"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.8}
                d="M35 25c-4-4 4-8 0-13M48 22c-4-4 4-8 0-13M61 25c-4-4 4-8 0-13"
            />
            <Path
                fill="none"
                stroke="#1F7382"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={3.6}
                d="M15 46C1 42 1 60 16 58m65-12c14-4 14 14-1 12"
            />
            <Path fill="#2B93A1" d="M11 50h74c0 22-15 33-37 33S11 72 11 50" />
            <Path fill="#1F7382" d="m77 55 8-5c0 22-15 33-37 33q-6 0-11-1c23-1 37-10 40-27" />
            <Ellipse cx={48} cy={50} fill="#9AD2D6" rx={37} ry={17} />
            <Ellipse cx={48} cy={50.5} fill="#DE6A1B" rx={33} ry={13.5} />
            <Path
                fill="#FFF9EC"
                d="M16 51c-3-5 1-9 3-10 0-6 5-8 8-8 3-5 10-4 13-1 6 0 8 5 8 8 4 4 1 9-2 11 0 5-6 7-9 9-9 1-18-3-21-9"
            />
            <Path
                fill="none"
                stroke="#E9D5B0"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={1.8}
                d="m24 43 2-2m6-4 3 .5m4 4.5 2 2m-11 3 3-1m-10 5 2 1.5m11 .5 2.5-1.5"
            />
            <Rect width={10} height={9} x={53} y={39} fill="#EBA421" rx={3} transform="rotate(15 58 44)" />
            <Rect width={10} height={9} x={66} y={45} fill="#EBA421" rx={3} transform="rotate(-18 71 50)" />
            <Rect width={10} height={8} x={48} y={53} fill="#EBA421" rx={3} transform="rotate(-10 53 57)" />
            <Circle cx={69} cy={58} r={1.8} fill="#5DB04B" />
            <Circle cx={68} cy={42} r={1.7} fill="#5DB04B" />
            <Path fill="#2F8A46" d="M62 54c-3.734 1.018-6.449-2.376-6.11-6.11 3.734-.339 7.128 2.376 6.11 6.11" />
            <Path fill="#5DB04B" d="M62 54c-2.5-2.953-.572-6.849 2.955-8.119 1.886 3.24.859 7.464-2.955 8.119" />
            <Path fill="#E5482B" d="M44 76c-8 4-20 5-31-1 3 13 25 16 35 8Z" />
            <Path
                fill="none"
                stroke="#A9D864"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={3}
                d="m45 76.5 3 5.5m-1-3q6-2 6-6"
            />
        </Svg>
    );
}
