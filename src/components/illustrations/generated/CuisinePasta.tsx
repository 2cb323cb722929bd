import type {ReactElement} from 'react';
import Svg, {Ellipse, Path, Circle} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgCuisinePasta(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 96 96" {...props}>
            <Ellipse cx={48} cy={71} fill="#1F7382" rx={43} ry={15} />
            <Ellipse cx={48} cy={68} fill="#2B93A1" rx={43} ry={15} />
            <Ellipse cx={48} cy={67} fill="#9AD2D6" rx={34} ry={10.5} />
            <Path fill="#FFC93C" d="M19 65c-1-20 12-30 27-30s29 10 29 30c-5 13-50 13-56 0" />
            <Path
                fill="none"
                stroke="#EBA421"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2}
                d="M24 65c-2-13 6-22 14-24m-8 28c-4-13 4-22 12-23m28 19c1-11-5-20-13-23M37 71c-6-13 5-19 12-18s17 7 13 17m-19 2c-5-9 2-14 7-13s8 7 5 13m-6 0v-7"
            />
            <Path
                fill="none"
                stroke="#FFC93C"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={3.2}
                d="M21 64c-11 4-4 11 7 9m42-4c4 5 11 2 10-3"
            />
            <Path fill="#E5482B" d="M31 42c0-9 8-12 15-12s16 3 16 12c0 6-5 3-7 7s-7 3-9 0-7 2-9-2-6 0-6-5" />
            <Circle cx={39} cy={35} r={6.5} fill="#83472A" />
            <Circle cx={53} cy={36} r={6.5} fill="#83472A" />
            <Circle cx={37} cy={33} r={1.8} fill="#AC6436" />
            <Circle cx={51} cy={34} r={1.8} fill="#AC6436" />
            <Path fill="#2F8A46" d="M46 31c-6.423.59-9.897-5.766-8.26-11.796C43.967 19.728 48.752 25.167 46 31" />
            <Path fill="#5DB04B" d="M46 31c-3.25-5.571 1.043-11.407 7.2-12.47 2.157 5.863-.75 12.499-7.2 12.47" />
            <Path
                fill="none"
                stroke="#87939D"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={4.6}
                d="m83.486 10.621-8.99 22.253"
            />
            <Path fill="#87939D" d="M65.572 35.74q3.371-8.345 10.047-5.648t3.304 11.042Z" />
            <Path
                fill="none"
                stroke="#87939D"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.3}
                d="m67.06 35.262-6.37 15.762M70.769 36.76 64.4 52.523m10.077-14.264L68.108 54.02m10.077-14.264L71.817 55.52"
            />
            <Path
                fill="none"
                stroke="#FFE08A"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={3.4}
                d="m61.459 43.785 15.584 4.139"
            />
            <Path
                fill="none"
                stroke="#EBA421"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={3.4}
                d="m59.96 47.493 15.584 4.14"
            />
            <Path
                fill="none"
                stroke="#FFC93C"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={3.4}
                d="m58.462 51.202 14.657 3.765"
            />
        </Svg>
    );
}
