import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgCuisineBakery(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 96 96" {...props}>
            <Path
                fill="#C0742C"
                d="M19.825 55.897c-9.534 6.253-10.89 18.26-3.687 27.485q3.447 4.137 7.276-.261l9.915-14.788Z"
            />
            <Path
                fill="#E39A45"
                d="M27.887 35.403C16.165 38.16 9.745 50.761 13.144 61.223q2.187 3.495 6.918 5.112l11.674 3.567q6.633 1 9.226-7.203l1.64-7.894Z"
            />
            <Path
                fill="#C0742C"
                d="m27.887 35.403 14.716 19.402-1.641 7.894q-.333 2.21-1.927 3.78l-19.09-26.393q3.187-3.138 7.942-4.683"
            />
            <Path
                fill="none"
                stroke="#F4C27A"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.6}
                d="M16.663 55.873q-.903-6.015 1.974-10.104"
            />
            <Path
                fill="#C0742C"
                d="M73.084 38.592c11.39-.546 19.544 8.37 19.139 20.068q-.357 5.374-6.04 4.066L69.47 56.59Z"
            />
            <Path
                fill="#E39A45"
                d="M54.516 26.75c11.104-4.659 23.705 1.762 27.104 12.223q.285 4.114-2.592 8.203l-7.348 9.747q-4.779 4.708-11.697-.405l-5.968-5.421Z"
            />
            <Path
                fill="#C0742C"
                d="m54.516 26.75-.5 24.347 5.967 5.421q1.569 1.593 3.78 1.926l-.069-32.573q-4.422-.666-9.178.88"
            />
            <Path
                fill="none"
                stroke="#F4C27A"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.6}
                d="M75.629 36.714q-2.806-5.397-7.537-7.014"
            />
            <Path
                fill="#F0AE55"
                d="M24.083 36.64c.405-11.699 27.034-20.351 34.238-11.126q1.878 2.545 1.52 7.918l-.785 20.233q-.357 5.373-7.966 7.846t-11.055-1.666l-12.53-15.907q-3.446-4.137-3.422-7.299"
            />
            <Path
                fill="none"
                stroke="#FFE08A"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={3}
                d="M31.691 34.167q7.014-7.537 16.81-6.513"
            />
            <Path
                fill="none"
                stroke="#F4C27A"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.2}
                d="M38.918 40.23q4.138-3.447 9.511-3.09"
            />
        </Svg>
    );
}
