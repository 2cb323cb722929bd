import type {ReactElement} from 'react';
import Svg, {Circle, Path, Ellipse} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgStateNoLunch(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 200 160" {...props}>
            <Circle cx={100} cy={88} r={54} fill="#1F7382" />
            <Circle cx={100} cy={84} r={54} fill="#2B93A1" />
            <Circle cx={100} cy={84} r={40} fill="#E9D5B0" />
            <Circle cx={100} cy={86} r={38} fill="#FFF9EC" />
            <Path
                fill="none"
                stroke="#9AD2D6"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={3.5}
                d="M57 68q5-16 20-25"
            />
            <Path
                fill="none"
                stroke="#33231C"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={3.4}
                d="M78 82q7 8 14 0m16 0q7 8 14 0"
            />
            <Ellipse cx={100} cy={101} fill="#33231C" rx={4} ry={4.6} />
            <Ellipse cx={77} cy={96} fill="#FFC7A8" rx={6} ry={4} />
            <Ellipse cx={123} cy={96} fill="#FFC7A8" rx={6} ry={4} />
            <Path
                fill="none"
                stroke="#B4BDC4"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={4.4}
                d="M18 40v22m9-22v22m9-22v22"
            />
            <Path fill="#B4BDC4" d="M15.8 60h22.4q0 16-11.2 16T15.8 60" />
            <Path
                fill="none"
                stroke="#B4BDC4"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={6}
                d="M27 72v24"
            />
            <Path
                fill="none"
                stroke="#E5482B"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={10}
                d="M27 96v36"
            />
            <Path fill="#B4BDC4" d="M168 50q0-6 5-3c10 8 12 25 11 39h-9v12h-7Z" />
            <Path
                fill="none"
                stroke="#E5482B"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={10}
                d="M172 98v34"
            />
            <Path
                fill="none"
                stroke="#EBA421"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={3.4}
                d="M139 26h9l-9 11h9m8-27h13l-13 16h13"
            />
        </Svg>
    );
}
