import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgCuisinePasta(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 96 96" {...props}>
            <Path
                fill="#1B1840"
                d="M81 6h6.3v3.3H81zm-3 3h3.3v3.3H78zm9 0h3.3v3.3H87zm-9 3h3.3v3.3H78zm6 0h3.3v3.3H84zm-33 3h3.3v3.3H51zm24 0h3.3v3.3H75zm9 0h3.3v3.3H84zm-48 3h15.3v3.3H36zm18 0h3.3v3.3H54zm21 0h3.3v3.3H75zm9 0h3.3v3.3H84zm-51 3h3.3v3.3H33zm21 0h3.3v3.3H54zm18 0h3.3v3.3H72zm9 0h3.3v3.3H81zm-45 3h3.3v3.3H36zm18 0h3.3v3.3H54zm18 0h3.3v3.3H72zm9 0h3.3v3.3H81zm-48 3h3.3v3.3H33zm18 0h6.3v3.3H51zm18 0h3.3v3.3H69zm9 0h3.3v3.3H78zm-48 3h3.3v3.3H30zm27 0h3.3v3.3H57zm9 0h3.3v3.3H66zm12 0h3.3v3.3H78zm-48 3h3.3v3.3H30zm30 0h6.3v3.3H60zm21 0h3.3v3.3H81zm-51 3h3.3v3.3H30zm30 0h6.3v3.3H60zm21 0h3.3v3.3H81zm-57 3h6.3v3.3H24zm54 0h3.3v3.3H78zm-57 3h3.3v3.3H21zm57 0h3.3v3.3H78zm-57 3h3.3v3.3H21zm57 0h3.3v3.3H78zm-60 3h3.3v3.3H18zm60 0h3.3v3.3H78zm-60 3h3.3v3.3H18zm60 0h3.3v3.3H78zm-63 3h3.3v3.3H15zm60 0h6.3v3.3H75zM9 57h6.3v3.3H9zm72 0h6.3v3.3H81zM6 60h3.3v3.3H6zm81 0h3.3v3.3H87zM3 63h3.3v3.3H3zm87 0h3.3v3.3H90zM3 66h3.3v3.3H3zm87 0h3.3v3.3H90zM3 69h3.3v3.3H3zm87 0h3.3v3.3H90zM3 72h3.3v3.3H3zm87 0h3.3v3.3H90zM6 75h3.3v3.3H6zm81 0h3.3v3.3H87zM9 78h3.3v3.3H9zm75 0h3.3v3.3H84zm-72 3h9.3v3.3H12zm63 0h9.3v3.3H75zm-54 3h15.3v3.3H21zm39 0h15.3v3.3H60zm-24 3h24.3v3.3H36z"
            />
            <Path
                fill="#87939D"
                d="M81 9h6.3v3.3H81zm0 3h3.3v3.3H81zm-3 3h6.3v3.3H78zm0 3h6.3v3.3H78zm-3 3h6.3v3.3H75zm0 3h6.3v3.3H75zm-3 3h6.3v3.3H72zm-3 3h9.3v3.3H69zm-3 3h15.3v3.3H66zm0 3h15.3v3.3H66zm-3 3h15.3v3.3H63zm6 3h9.3v3.3H69z"
            />
            <Path fill="#5DB04B" d="M51 18h3.3v3.3H51zm-6 3h9.3v3.3H45zm0 3h9.3v3.3H45zm0 3h6.3v3.3H45z" />
            <Path fill="#2F8A46" d="M36 21h9.3v3.3H36zm3 3h6.3v3.3H39zm0 3h6.3v3.3H39z" />
            <Path
                fill="#83472A"
                d="M36 27h3.3v3.3H36zm-3 3h12.3v3.3H33zm15 0h9.3v3.3H48zm-15 3h27.3v3.3H33zm0 3h12.3v3.3H33zm15 0h12.3v3.3H48zm-12 3h6.3v3.3H36zm12 0h9.3v3.3H48z"
            />
            <Path
                fill="#E5482B"
                d="M45 30h3.3v3.3H45zm0 6h3.3v3.3H45zm-15 3h6.3v3.3H30zm12 0h6.3v3.3H42zm15 0h6.3v3.3H57zm-27 3h30.3v3.3H30zm6 3h24.3v3.3H36zm9 3h9.3v3.3H45z"
            />
            <Path
                fill="#FFC93C"
                d="M24 42h6.3v3.3H24zm0 3h3.3v3.3H24zm6 0h6.3v3.3H30zm-9 3h12.3v3.3H21zm15 0h9.3v3.3H36zm18 0h6.3v3.3H54zm-33 3h3.3v3.3H21zm6 0h3.3v3.3H27zm6 0h9.3v3.3H33zm18 0h21.3v3.3H51zm-33 3h21.3v3.3H18zm24 0h12.3v3.3H42zm15 0h18.3v3.3H57zm-39 3h9.3v3.3H18zm12 0h6.3v3.3H30zm9 0h6.3v3.3H39zm12 0h18.3v3.3H51zm21 0h3.3v3.3H72zm-54 3h9.3v3.3H18zm12 0h12.3v3.3H30zm15 0h15.3v3.3H45zm18 0h6.3v3.3H63zm9 0h3.3v3.3H72zm-57 3h12.3v3.3H15zm15 0h3.3v3.3H30zm6 0h18.3v3.3H36zm21 0h12.3v3.3H57zm15 0h3.3v3.3H72zm-57 3h3.3v3.3H15zm6 0h18.3v3.3H21zm21 0h6.3v3.3H42zm9 0h3.3v3.3H51zm6 0h15.3v3.3H57zm21 0h3.3v3.3H78zm-63 3h3.3v3.3H15zm9 0h12.3v3.3H24zm15 0h9.3v3.3H39zm12 0h3.3v3.3H51zm6 0h24.3v3.3H57zm-39 3h12.3v3.3H18zm15 0h27.3v3.3H33z"
            />
            <Path fill="#FFE08A" d="M60 42h9.3v3.3H60zm3 3h15.3v3.3H63zm12 3h3.3v3.3H75z" />
            <Path
                fill="#EBA421"
                d="M27 45h3.3v3.3H27zm33 0h3.3v3.3H60zm-27 3h3.3v3.3H33zm27 0h15.3v3.3H60zm-36 3h3.3v3.3H24zm6 0h3.3v3.3H30zm12 0h9.3v3.3H42zm30 0h6.3v3.3H72zm-33 3h3.3v3.3H39zm15 0h3.3v3.3H54zm-27 3h3.3v3.3H27zm9 0h3.3v3.3H36zm9 0h6.3v3.3H45zm24 0h3.3v3.3H69zm-42 3h3.3v3.3H27zm15 0h3.3v3.3H42zm18 0h3.3v3.3H60zm9 0h3.3v3.3H69zm-42 3h3.3v3.3H27zm6 0h3.3v3.3H33zm21 0h3.3v3.3H54zm15 0h3.3v3.3H69zm-30 3h3.3v3.3H39zm9 0h3.3v3.3H48zm6 0h3.3v3.3H54zm-18 3h3.3v3.3H36zm12 0h3.3v3.3H48zm6 0h3.3v3.3H54z"
            />
            <Path
                fill="#2B93A1"
                d="M15 57h3.3v3.3H15zm60 0h6.3v3.3H75zM9 60h9.3v3.3H9zm69 0h9.3v3.3H78zM6 63h9.3v3.3H6zm75 0h9.3v3.3H81zM6 66h9.3v3.3H6zm75 0h9.3v3.3H81zM6 69h9.3v3.3H6zm75 0h9.3v3.3H81zM9 72h9.3v3.3H9zm63 0h15.3v3.3H72zm-60 3h21.3v3.3H12zm51 0h21.3v3.3H63zm-42 3h54.3v3.3H21zm15 3h24.3v3.3H36z"
            />
            <Path
                fill="#9AD2D6"
                d="M75 60h3.3v3.3H75zm0 3h6.3v3.3H75zm-57 3h3.3v3.3H18zm54 0h6.3v3.3H72zm-54 3h6.3v3.3H18zm12 3h3.3v3.3H30zm30 0h12.3v3.3H60zm-27 3h30.3v3.3H33z"
            />
            <Path
                fill="#1F7382"
                d="M6 72h3.3v3.3H6zm81 0h3.3v3.3H87zM9 75h3.3v3.3H9zm75 0h3.3v3.3H84zm-72 3h9.3v3.3H12zm63 0h9.3v3.3H75zm-54 3h15.3v3.3H21zm39 0h15.3v3.3H60zm-24 3h24.3v3.3H36z"
            />
        </Svg>
    );
}
