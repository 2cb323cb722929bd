import type {ReactElement} from 'react';
import Svg, {Path, Rect, Ellipse} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgCuisineKebab(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 96 96" {...props}>
            <Path
                fill="none"
                stroke="#F4C27A"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.88}
                d="M63.597 5.958 9.812 74.798"
            />
            <Path
                fill="none"
                stroke="#C0742C"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={4.32}
                d="m15.723 67.234-5.91 7.565"
            />
            <Rect
                width={21}
                height={16}
                x={-10.5}
                y={-37.5}
                fill="#AC6436"
                rx={5.5}
                transform="rotate(38 -39.584 73.728)scale(.96)"
            />
            <Path
                fill="none"
                stroke="#6B3620"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.112}
                d="m48.419 16.029 6.572-2.175m-1.868 7.068 6.573-2.175"
            />
            <Rect
                width={22}
                height={9}
                x={-11}
                y={-20.4}
                fill="#5DB04B"
                rx={4}
                transform="rotate(38 -39.584 73.728)scale(.96)"
            />
            <Path
                fill="none"
                stroke="#A9D864"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={1.728}
                d="m42.154 24.047 6.052 4.729"
            />
            <Rect
                width={21}
                height={16}
                x={-10.5}
                y={-10.3}
                fill="#AC6436"
                rx={5.5}
                transform="rotate(38 -39.584 73.728)scale(.96)"
            />
            <Path
                fill="none"
                stroke="#6B3620"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.112}
                d="m32.343 36.605 6.572-2.175M37.047 41.5l6.572-2.175"
            />
            <Ellipse cy={11.3} fill="#E5482B" rx={9} ry={6.5} transform="rotate(38 -39.584 73.728)scale(.96)" />
            <Ellipse
                cx={-3.5}
                cy={9.8}
                fill="#FFC7A8"
                rx={2.2}
                ry={1.4}
                transform="rotate(38 -39.584 73.728)scale(.96)"
            />
            <Rect
                width={21}
                height={16}
                x={-10.5}
                y={16.9}
                fill="#AC6436"
                rx={5.5}
                transform="rotate(38 -39.584 73.728)scale(.96)"
            />
            <Path
                fill="none"
                stroke="#6B3620"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.112}
                d="m16.267 57.182 6.572-2.175m-1.868 7.068 6.572-2.174"
            />
            <Path
                fill="none"
                stroke="#F4C27A"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.88}
                d="m85.597 21.958-53.785 68.84"
            />
            <Path
                fill="none"
                stroke="#C0742C"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={4.32}
                d="m37.723 83.234-5.91 7.565"
            />
            <Rect
                width={21}
                height={16}
                x={-10.5}
                y={-37.5}
                fill="#AC6436"
                rx={5.5}
                transform="rotate(38 -51.818 113.674)scale(.96)"
            />
            <Path
                fill="none"
                stroke="#6B3620"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.112}
                d="m70.419 32.029 6.572-2.175m-1.868 7.068 6.573-2.175"
            />
            <Ellipse cy={-15.9} fill="#E5482B" rx={9} ry={6.5} transform="rotate(38 -51.818 113.674)scale(.96)" />
            <Ellipse
                cx={-3.5}
                cy={-17.4}
                fill="#FFC7A8"
                rx={2.2}
                ry={1.4}
                transform="rotate(38 -51.818 113.674)scale(.96)"
            />
            <Rect
                width={21}
                height={16}
                x={-10.5}
                y={-10.3}
                fill="#AC6436"
                rx={5.5}
                transform="rotate(38 -51.818 113.674)scale(.96)"
            />
            <Path
                fill="none"
                stroke="#6B3620"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.112}
                d="m54.343 52.605 6.572-2.175M59.047 57.5l6.572-2.175"
            />
            <Rect
                width={22}
                height={9}
                x={-11}
                y={6.8}
                fill="#A560AE"
                rx={4.5}
                transform="rotate(38 -51.818 113.674)scale(.96)"
            />
            <Path
                fill="none"
                stroke="#EBCDEF"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={1.728}
                d="m47.026 60.411 10.59 8.275"
            />
            <Rect
                width={21}
                height={16}
                x={-10.5}
                y={16.9}
                fill="#AC6436"
                rx={5.5}
                transform="rotate(38 -51.818 113.674)scale(.96)"
            />
            <Path
                fill="none"
                stroke="#6B3620"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.112}
                d="m38.267 73.182 6.572-2.175m-1.868 7.068 6.572-2.174"
            />
        </Svg>
    );
}
