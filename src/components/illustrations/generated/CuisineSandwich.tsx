import type {ReactElement} from 'react';
import Svg, {Path, Circle, Ellipse} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgCuisineSandwich(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 96 96" {...props}>
            <Path
                fill="#E39A45"
                stroke="#E39A45"
                strokeLinejoin="round"
                strokeWidth={5}
                d="m11 67 39 9 35-13v6L50 82l-39-9Z"
            />
            <Path
                fill="#F08E8E"
                stroke="#F08E8E"
                strokeLinejoin="round"
                strokeWidth={5}
                d="m11 61 39 9 35-13v2L50 72l-39-9Z"
            />
            <Path fill="#FFC93C" d="m9 55 41 8 37-12v5l-11 4-6 10-10-4.5L50 69l-12-3-10 6-6-9.5L9 60Z" />
            <Path
                fill="none"
                stroke="#E5482B"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={7}
                d="m13 54 33 8m9-1 28-10"
            />
            <Path
                fill="none"
                stroke="#5DB04B"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={6}
                d="M8 47q3 6 8 3t8 2 9 2 9 2 9 1 9-2 9-3 9-4 9-5"
            />
            <Path
                fill="#E39A45"
                stroke="#E39A45"
                strokeLinejoin="round"
                strokeWidth={5}
                d="m11 38 39 8 35-12v6L50 52l-39-8Z"
            />
            <Path fill="#C0742C" stroke="#C0742C" strokeLinejoin="round" strokeWidth={5} d="m52 47 33-12v5L52 51.4Z" />
            <Path
                fill="#E39A45"
                stroke="#E39A45"
                strokeLinejoin="round"
                strokeWidth={5}
                d="m11 38 35-14 39 10-35 12Z"
            />
            <Path
                fill="#FCE6B8"
                stroke="#FCE6B8"
                strokeLinejoin="round"
                strokeWidth={3}
                d="m17 37.5 29-11L78 34l-28 9.5Z"
            />
            <Circle cx={35} cy={36} r={1.1} fill="#F4C27A" />
            <Circle cx={60} cy={36} r={1.2} fill="#F4C27A" />
            <Circle cx={54} cy={39} r={0.9} fill="#F4C27A" />
            <Circle cx={40} cy={32} r={0.9} fill="#F4C27A" />
            <Path
                fill="none"
                stroke="#AC6436"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.2}
                d="M48 34V9"
            />
            <Ellipse cx={48} cy={17} fill="#2F8A46" rx={6.2} ry={5.5} />
            <Circle cx={51} cy={16.5} r={2} fill="#E5482B" />
        </Svg>
    );
}
