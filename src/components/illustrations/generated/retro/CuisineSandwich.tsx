import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgCuisineSandwich(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 96 96" {...props}>
            <Path
                fill="#1B1840"
                d="M42 9h12.3v3.3H42zm-3 3h3.3v3.3H39zm15 0h3.3v3.3H54zm-15 3h3.3v3.3H39zm15 0h3.3v3.3H54zm-15 3h3.3v3.3H39zm15 0h3.3v3.3H54zm-18 3h6.3v3.3H36zm15 0h12.3v3.3H51zm-24 3h9.3v3.3H27zm36 0h12.3v3.3H63zm-42 3h6.3v3.3H21zm54 0h12.3v3.3H75zm-63 3h9.3v3.3H12zm75 0h3.3v3.3H87zM9 33h3.3v3.3H9zm78 0h3.3v3.3H87zM6 36h3.3v3.3H6zm81 0h3.3v3.3H87zM6 39h3.3v3.3H6zm84 0h3.3v3.3H90zM6 42h3.3v3.3H6zm84 0h3.3v3.3H90zM3 45h3.3v3.3H3zm84 0h3.3v3.3H87zM3 48h3.3v3.3H3zm84 0h3.3v3.3H87zM6 51h3.3v3.3H6zm81 0h3.3v3.3H87zM6 54h3.3v3.3H6zm81 0h3.3v3.3H87zM6 57h3.3v3.3H6zm81 0h3.3v3.3H87zM6 60h3.3v3.3H6zm81 0h3.3v3.3H87zM6 63h3.3v3.3H6zm81 0h3.3v3.3H87zM6 66h3.3v3.3H6zm81 0h3.3v3.3H87zM6 69h3.3v3.3H6zm81 0h3.3v3.3H87zM6 72h3.3v3.3H6zm75 0h6.3v3.3H81zM9 75h6.3v3.3H9zm63 0h9.3v3.3H72zm-57 3h12.3v3.3H15zm51 0h6.3v3.3H66zm-39 3h12.3v3.3H27zm30 0h9.3v3.3H57zm-18 3h18.3v3.3H39z"
            />
            <Path fill="#2F8A46" d="M42 12h12.3v3.3H42zm0 3h6.3v3.3H42zm0 3h12.3v3.3H42zm3 3h6.3v3.3H45z" />
            <Path
                fill="#E5482B"
                d="M48 15h6.3v3.3H48zm36 33h3.3v3.3H84zm-66 3h3.3v3.3H18zm54 0h15.3v3.3H72zM9 54h15.3v3.3H9zm60 0h12.3v3.3H69zm-51 3h21.3v3.3H18zm36 0h6.3v3.3H54zm9 0h9.3v3.3H63zm-33 3h15.3v3.3H30zm21 0h12.3v3.3H51zm-9 3h6.3v3.3H42z"
            />
            <Path
                fill="#E39A45"
                d="M42 21h3.3v3.3H42zm-6 3h9.3v3.3H36zm12 0h15.3v3.3H48zm-21 3h9.3v3.3H27zm33 0h15.3v3.3H60zm-39 3h9.3v3.3H21zm54 0h12.3v3.3H75zm-63 3h9.3v3.3H12zm66 0h9.3v3.3H78zM9 36h6.3v3.3H9zm63 0h12.3v3.3H72zM9 39h15.3v3.3H9zm54 0h12.3v3.3H63zM9 42h33.3v3.3H9zm45 0h12.3v3.3H54zm-42 3h45.3v3.3H12zm12 3h27.3v3.3H24zm15 3h12.3v3.3H39zm45 9h3.3v3.3H84zm-6 3h9.3v3.3H78zM9 66h9.3v3.3H9zm63 0h15.3v3.3H72zM9 69h18.3v3.3H9zm21 0h3.3v3.3H30zm30 0h27.3v3.3H60zM9 72h36.3v3.3H9zm45 0h27.3v3.3H54zm-39 3h57.3v3.3H15zm12 3h39.3v3.3H27zm12 3h18.3v3.3H39z"
            />
            <Path fill="#AC6436" d="M45 24h3.3v3.3H45z" />
            <Path
                fill="#FCE6B8"
                d="M36 27h24.3v3.3H36zm-6 3h45.3v3.3H30zm-9 3h57.3v3.3H21zm-6 3h57.3v3.3H15zm9 3h39.3v3.3H24zm18 3h12.3v3.3H42z"
            />
            <Path
                fill="#C0742C"
                d="M84 36h3.3v3.3H84zm-9 3h12.3v3.3H75zm-9 3h18.3v3.3H66zm-9 3h18.3v3.3H57zm-6 3h15.3v3.3H51zm0 3h6.3v3.3H51z"
            />
            <Path
                fill="#5DB04B"
                d="M87 39h3.3v3.3H87zm-3 3h6.3v3.3H84zM6 45h6.3v3.3H6zm69 0h12.3v3.3H75zM6 48h18.3v3.3H6zm60 0h18.3v3.3H66zM9 51h9.3v3.3H9zm12 0h18.3v3.3H21zm36 0h15.3v3.3H57zm-33 3h45.3v3.3H24zm15 3h15.3v3.3H39zm21 0h3.3v3.3H60zm-15 3h6.3v3.3H45z"
            />
            <Path
                fill="#FFC93C"
                d="M81 54h6.3v3.3H81zM9 57h9.3v3.3H9zm63 0h9.3v3.3H72zm-54 3h12.3v3.3H18zm45 0h12.3v3.3H63zm-39 3h18.3v3.3H24zm24 0h24.3v3.3H48zm-24 3h12.3v3.3H24zm21 0h9.3v3.3H45zm18 0h9.3v3.3H63zm-36 3h3.3v3.3H27z"
            />
            <Path
                fill="#F08E8E"
                d="M81 57h6.3v3.3H81zM9 60h9.3v3.3H9zm66 0h9.3v3.3H75zM9 63h15.3v3.3H9zm63 0h6.3v3.3H72zm-54 3h6.3v3.3H18zm18 0h9.3v3.3H36zm18 0h9.3v3.3H54zm-21 3h27.3v3.3H33zm12 3h9.3v3.3H45z"
            />
        </Svg>
    );
}
