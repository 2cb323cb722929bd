import type {ReactElement} from 'react';
import Svg, {Path, Circle, Rect} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgCuisineSalad(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 96 96" {...props}>
            <Path fill="#2F8A46" d="M34 54C16.546 57.158 5.504 40.576 8.546 23.665 25.728 23.606 40.14 37.36 34 54" />
            <Path
                fill="none"
                stroke="#A9D864"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={1.9800000000000002}
                d="M31.172 50.63 17.03 33.775"
            />
            <Path fill="#2F8A46" d="M62 54c-6.14-16.64 8.272-30.394 25.454-30.335C90.496 40.575 79.454 57.158 62 54" />
            <Path
                fill="none"
                stroke="#A9D864"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={1.9800000000000002}
                d="M64.828 50.63 78.97 33.775"
            />
            <Circle cx={50.26} cy={19.2} r={7.5} fill="#A9D864" />
            <Circle cx={58.65} cy={24.54} r={7.5} fill="#A9D864" />
            <Circle cx={60.8} cy={34.26} r={7.5} fill="#A9D864" />
            <Circle cx={55.46} cy={42.65} r={7.5} fill="#A9D864" />
            <Circle cx={45.74} cy={44.8} r={7.5} fill="#A9D864" />
            <Circle cx={37.35} cy={39.46} r={7.5} fill="#A9D864" />
            <Circle cx={35.2} cy={29.74} r={7.5} fill="#A9D864" />
            <Circle cx={40.54} cy={21.35} r={7.5} fill="#A9D864" />
            <Circle cx={48} cy={34} r={15} fill="#A9D864" />
            <Path
                fill="none"
                stroke="#5DB04B"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={1.8}
                d="M48 46V20m0 12-7-7m7 5 7-7"
            />
            <Path fill="#5DB04B" d="M38 54c-16.776-2.282-21.91-20.592-14.16-35.048C39.456 23.968 48.483 40.705 38 54" />
            <Path
                fill="none"
                stroke="#A9D864"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={1.8900000000000001}
                d="M36.427 50.106 28.56 30.635"
            />
            <Path fill="#5DB04B" d="M60 54c-10.94-12.921-2.503-29.963 12.928-35.52C81.178 32.656 76.686 51.134 60 54" />
            <Path
                fill="none"
                stroke="#A9D864"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={1.8900000000000001}
                d="M61.436 50.053 68.62 30.32"
            />
            <Circle cx={31} cy={46} r={11} fill="#E5482B" />
            <Circle cx={31} cy={46} r={7.92} fill="#FF8459" />
            <Path
                fill="none"
                stroke="#E5482B"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={1.6}
                d="M31 46v-7.92M31 46l7.53-2.45M31 46l4.66 6.41M31 46l-4.66 6.41M31 46l-7.53-2.45"
            />
            <Circle cx={33.97} cy={41.91} r={0.9} fill="#FFE08A" />
            <Circle cx={35.81} cy={47.56} r={0.9} fill="#FFE08A" />
            <Circle cx={31} cy={51.06} r={0.9} fill="#FFE08A" />
            <Circle cx={26.19} cy={47.56} r={0.9} fill="#FFE08A" />
            <Circle cx={28.03} cy={41.91} r={0.9} fill="#FFE08A" />
            <Circle cx={68} cy={46} r={9.5} fill="#2F8A46" />
            <Circle cx={68} cy={46} r={7.7} fill="#E3F3B8" />
            <Circle cx={68} cy={42.58} r={0.9} fill="#5DB04B" />
            <Circle cx={70.96} cy={44.29} r={0.9} fill="#5DB04B" />
            <Circle cx={70.96} cy={47.71} r={0.9} fill="#5DB04B" />
            <Circle cx={68} cy={49.42} r={0.9} fill="#5DB04B" />
            <Circle cx={65.04} cy={47.71} r={0.9} fill="#5DB04B" />
            <Circle cx={65.04} cy={44.29} r={0.9} fill="#5DB04B" />
            <Path
                fill="none"
                stroke="#A560AE"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={3}
                d="M43 50a7.5 7.5 0 1 1 14 0"
            />
            <Rect width={7} height={7} x={53} y={31} fill="#FFF9EC" rx={1.5} transform="rotate(20 50 38)" />
            <Rect width={26} height={7} x={35} y={80} fill="#1F7382" rx={3} />
            <Path fill="#2B93A1" d="M11 54h74c0 18-16 29-37 29S11 72 11 54" />
            <Path fill="#1F7382" d="M76 54h9c0 18-16 29-37 29q-7 0-12-1.3C60 81 74 70 76 54" />
            <Rect width={80} height={7} x={8} y={51} fill="#2B93A1" rx={3.5} />
            <Path
                fill="none"
                stroke="#9AD2D6"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={3}
                d="M21 63q3 8 11 11"
            />
        </Svg>
    );
}
