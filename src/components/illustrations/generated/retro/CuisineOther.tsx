import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgCuisineOther(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 96 96" {...props}>
            <Path
                fill="#1B1840"
                d="M21 12h3.3v3.3H21zm-3 3h3.3v3.3H18zm6 0h3.3v3.3H24zm21 0h6.3v3.3H45zm30 0h3.3v3.3H75zm-57 3h3.3v3.3H18zm6 0h3.3v3.3H24zm18 0h3.3v3.3H42zm9 0h3.3v3.3H51zm21 0h3.3v3.3H72zm6 0h3.3v3.3H78zm-60 3h3.3v3.3H18zm6 0h3.3v3.3H24zm15 0h3.3v3.3H39zm15 0h3.3v3.3H54zm18 0h3.3v3.3H72zm6 0h3.3v3.3H78zm-60 3h3.3v3.3H18zm6 0h3.3v3.3H24zm15 0h3.3v3.3H39zm15 0h3.3v3.3H54zm15 0h3.3v3.3H69zm6 0h3.3v3.3H75zm-60 3h3.3v3.3H15zm9 0h3.3v3.3H24zm9 0h9.3v3.3H33zm21 0h9.3v3.3H54zm15 0h3.3v3.3H69zm6 0h3.3v3.3H75zm-57 3h6.3v3.3H18zm9 0h6.3v3.3H27zm36 0h6.3v3.3H63zm9 0h3.3v3.3H72zm-48 3h3.3v3.3H24zm45 0h3.3v3.3H69zm-48 3h3.3v3.3H21zm51 0h3.3v3.3H72zm-54 3h3.3v3.3H18zm57 0h3.3v3.3H75zm-60 3h3.3v3.3H15zm63 0h3.3v3.3H78zm-63 3h3.3v3.3H15zm63 0h3.3v3.3H78zm-66 3h3.3v3.3H12zm69 0h3.3v3.3H81zm-69 3h3.3v3.3H12zm69 0h3.3v3.3H81zm-69 3h3.3v3.3H12zm69 0h3.3v3.3H81zM9 57h3.3v3.3H9zm75 0h3.3v3.3H84zM9 60h3.3v3.3H9zm75 0h3.3v3.3H84zM6 63h6.3v3.3H6zm78 0h6.3v3.3H84zM3 66h3.3v3.3H3zm87 0h3.3v3.3H90zM3 69h3.3v3.3H3zm87 0h3.3v3.3H90zM6 72h3.3v3.3H6zm81 0h3.3v3.3H87zM9 75h9.3v3.3H9zm69 0h9.3v3.3H78zm-60 3h3.3v3.3H18zm57 0h3.3v3.3H75zm-54 3h54.3v3.3H21z"
            />
            <Path
                fill="#B4BDC4"
                d="M21 15h3.3v3.3H21zm0 3h3.3v3.3H21zm54 0h3.3v3.3H75zm-54 3h3.3v3.3H21zm54 0h3.3v3.3H75zm-54 3h3.3v3.3H21zm51 0h3.3v3.3H72zm-54 3h6.3v3.3H18zm54 0h3.3v3.3H72zM6 66h84.3v3.3H6zm0 3h84.3v3.3H6zm3 3h78.3v3.3H9z"
            />
            <Path
                fill="#B9321C"
                d="M45 18h6.3v3.3H45zm-3 3h12.3v3.3H42zm0 3h12.3v3.3H42zm0 3h12.3v3.3H42zm18 3h3.3v3.3H60zm3 3h6.3v3.3H63zm3 3h6.3v3.3H66zm0 3h9.3v3.3H66zm3 3h9.3v3.3H69zm0 3h9.3v3.3H69zm3 3h9.3v3.3H72zm0 3h9.3v3.3H72zm0 3h9.3v3.3H72zm0 3h12.3v3.3H72zm0 3h12.3v3.3H72zm0 3h12.3v3.3H72z"
            />
            <Path
                fill="#E5482B"
                d="M33 30h27.3v3.3H33zm-6 3h36.3v3.3H27zm-3 3h9.3v3.3H24zm15 0h27.3v3.3H39zm-18 3h9.3v3.3H21zm15 0h30.3v3.3H36zm-18 3h9.3v3.3H18zm12 0h39.3v3.3H30zm-12 3h6.3v3.3H18zm12 0h39.3v3.3H30zm-15 3h9.3v3.3H15zm12 0h45.3v3.3H27zm-12 3h6.3v3.3H15zm12 0h45.3v3.3H27zm-12 3h6.3v3.3H15zm9 0h48.3v3.3H24zm-12 3h60.3v3.3H12zm0 3h60.3v3.3H12zm0 3h60.3v3.3H12z"
            />
            <Path
                fill="#FFC7A8"
                d="M33 36h6.3v3.3H33zm-3 3h6.3v3.3H30zm-3 3h3.3v3.3H27zm-3 3h6.3v3.3H24zm0 3h3.3v3.3H24zm-3 3h6.3v3.3H21zm0 3h3.3v3.3H21z"
            />
            <Path fill="#87939D" d="M18 75h60.3v3.3H18zm3 3h54.3v3.3H21z" />
        </Svg>
    );
}
