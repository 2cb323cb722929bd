import type {ReactElement} from 'react';
import Svg, {Rect, Path, Ellipse, Circle} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgCuisineNoodles(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 96 96" {...props}>
            <Rect width={14} height={22} x={15} y={31} fill="#2F8A46" rx={2} transform="rotate(-14 22 42)" />
            <Path fill="#FFC93C" d="M20 52c2-14 24-16 30-6l12 6Z" />
            <Path
                fill="none"
                stroke="#EBA421"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={1.5}
                d="M26 51c2-8 12-9 16-1m-10 2q2-5 5 0"
            />
            <Path
                fill="none"
                stroke="#AC6436"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={3.2}
                d="M28 19 89 7"
            />
            <Path
                fill="none"
                stroke="#FFC93C"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={4.4}
                d="M40 14.5V26c0 8-3 12-1 26"
            />
            <Path
                fill="none"
                stroke="#EBA421"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={4.4}
                d="M45.5 13.6V26c0 8-3 12-1 26"
            />
            <Path
                fill="none"
                stroke="#FFC93C"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={4.4}
                d="M51 12.7V26c0 8-3 12-1 26"
            />
            <Path
                fill="none"
                stroke="#EBA421"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={4.4}
                d="M56.5 11.8V26c0 8-3 12-1 26"
            />
            <Path
                fill="none"
                stroke="#C0742C"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={3.2}
                d="m28 24 62-6"
            />
            <Ellipse cx={70} cy={45} fill="#E9D5B0" rx={10} ry={12} transform="rotate(20 70 45)" />
            <Ellipse cx={69.5} cy={45} fill="#FFF9EC" rx={8.8} ry={11} transform="rotate(20 70 45)" />
            <Circle cx={69.5} cy={45} r={5.2} fill="#F08324" transform="rotate(20 70 45)" />
            <Rect width={26} height={8} x={35} y={80} fill="#B9321C" rx={3} />
            <Path fill="#E5482B" d="M11 52h74c0 20-16 31-37 31S11 72 11 52" />
            <Path fill="#B9321C" d="M76 52h9c0 20-16 31-37 31q-7 0-12-1.3C60 81 74 70 76 52" />
            <Rect width={80} height={7} x={8} y={49} fill="#E5482B" rx={3.5} />
            <Path
                fill="none"
                stroke="#FFF9EC"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.4}
                d="M23 65q4-5 8 0t8 0 8 0 8 0 8 0"
            />
        </Svg>
    );
}
