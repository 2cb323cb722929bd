import type {ReactElement} from 'react';
import Svg, {Path, Rect, Ellipse} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgCuisineSushi(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 96 96" {...props}>
            <Path
                fill="none"
                stroke="#E5482B"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={3.2}
                d="m14 27 72-16"
            />
            <Path
                fill="none"
                stroke="#B9321C"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={3.2}
                d="m16 34 72-11"
            />
            <Rect width={11} height={7} x={17} y={78} fill="#C0742C" rx={2} />
            <Rect width={11} height={7} x={68} y={78} fill="#C0742C" rx={2} />
            <Rect width={86} height={9} x={5} y={71} fill="#E39A45" rx={3.5} />
            <Rect width={42} height={18} x={10} y={53} fill="#FFF9EC" rx={9} />
            <Path fill="#E9D5B0" d="M10.5 65q20.5 5 41 0-2.5 6-8.5 6H19q-6 0-8.5-6" />
            <Path fill="#FF8459" d="M6 57c1-12 12-17 25-17s23 5 24 17q0 4-4 3-20-8-41 0-4 1-4-3" />
            <Path
                fill="none"
                stroke="#FFC7A8"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2}
                d="m13 55 6-9m2 7 5-9m13 9 4-7.5m4 9.5 2-5"
            />
            <Rect width={9} height={31.5} x={26.5} y={39.5} fill="#2F5C48" rx={1.5} />
            <Path fill="#2F5C48" d="M57 46v18c0 10 32 10 32 0V46Z" />
            <Ellipse cx={73} cy={46} fill="#2F5C48" rx={16} ry={11.5} />
            <Ellipse cx={73} cy={45.5} fill="#FFF9EC" rx={13.3} ry={9} />
            <Ellipse cx={71.5} cy={45.5} fill="#FF8459" rx={5.6} ry={4.3} />
            <Ellipse cx={77} cy={45.5} fill="#5DB04B" rx={3} ry={3.5} />
            <Path
                fill="none"
                stroke="#2F8A46"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2}
                d="M62 59v6"
            />
        </Svg>
    );
}
