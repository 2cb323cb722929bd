import type {ReactElement} from 'react';
import Svg, {Path, Ellipse, Rect, Circle} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgStateError(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 200 160" {...props}>
            <Path fill="#E8788A" d="M30 138c0-9 22-10 36-10h62c18 0 32 4 30 10s-20 5-30 7-28 5-44 2-54 1-54-9" />
            <Ellipse cx={173} cy={141} fill="#E8788A" rx={7} ry={3.2} />
            <Path fill="#E39A45" d="m70.628 90.765 48.975-67.308q6.495-6.15 7.517 2.736l-5.748 83.042Z" />
            <Path
                fill="none"
                stroke="#C0742C"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.4}
                d="M109.004 40.882 122.58 64.98m-24.432-8.892 22.546 31.618M85.67 72.828l18.874 27.09m19.495-53.563-25.89 9.732m24.432 8.892-37.595 9.729m36.393 11.117-31.87 8.62"
            />
            <Path fill="#F79CAA" d="M54 134c-4-26 14-42 38-40s38 18 34 40q-36 10-72 0" />
            <Rect width={62} height={12} x={-31} y={-8} fill="#F4C27A" rx={6} transform="rotate(20 -229.893 321.222)" />
            <Circle cx={77} cy={117} r={2.8} fill="#33231C" />
            <Circle cx={101} cy={120} r={2.8} fill="#33231C" />
            <Path
                fill="none"
                stroke="#33231C"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.8}
                d="M82 130q7-6 13 1"
            />
            <Path
                fill="none"
                stroke="#F79CAA"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={4}
                d="m41 116-8-6m14-8-5-8m97 24 8-5"
            />
            <Path fill="#FFC93C" stroke="#FFC93C" strokeLinejoin="round" strokeWidth={9} d="m158 44 20 34h-40Z" />
            <Path
                fill="none"
                stroke="#33231C"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={4.4}
                d="M158 55v11"
            />
            <Circle cx={158} cy={74} r={2.6} fill="#33231C" />
        </Svg>
    );
}
