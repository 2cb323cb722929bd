import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgCuisineSalad(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 96 96" {...props}>
            <Path
                fill="#1B1840"
                d="M45 9h9.3v3.3H45zm-9 3h9.3v3.3H36zm18 0h3.3v3.3H54zm-30 3h3.3v3.3H24zm9 0h3.3v3.3H33zm24 0h6.3v3.3H57zm12 0h6.3v3.3H69zm-48 3h3.3v3.3H21zm6 0h6.3v3.3H27zm36 0h6.3v3.3H63zm12 0h3.3v3.3H75zM9 21h12.3v3.3H9zm66 0h12.3v3.3H75zM6 24h3.3v3.3H6zm81 0h3.3v3.3H87zM6 27h3.3v3.3H6zm81 0h3.3v3.3H87zM6 30h3.3v3.3H6zm81 0h3.3v3.3H87zM6 33h3.3v3.3H6zm81 0h3.3v3.3H87zM6 36h3.3v3.3H6zm81 0h3.3v3.3H87zM6 39h3.3v3.3H6zm81 0h3.3v3.3H87zM9 42h3.3v3.3H9zm75 0h3.3v3.3H84zm-72 3h3.3v3.3H12zm69 0h3.3v3.3H81zM9 48h6.3v3.3H9zm72 0h6.3v3.3H81zM6 51h3.3v3.3H6zm81 0h3.3v3.3H87zM6 54h3.3v3.3H6zm81 0h3.3v3.3H87zM9 57h3.3v3.3H9zm75 0h3.3v3.3H84zM9 60h3.3v3.3H9zm75 0h3.3v3.3H84zM9 63h3.3v3.3H9zm75 0h3.3v3.3H84zm-72 3h3.3v3.3H12zm69 0h3.3v3.3H81zm-66 3h3.3v3.3H15zm66 0h3.3v3.3H81zm-66 3h3.3v3.3H15zm63 0h3.3v3.3H78zm-60 3h6.3v3.3H18zm54 0h6.3v3.3H72zm-48 3h6.3v3.3H24zm45 0h3.3v3.3H69zm-39 3h6.3v3.3H30zm30 0h9.3v3.3H60zm-27 3h3.3v3.3H33zm27 0h3.3v3.3H60zm-24 3h24.3v3.3H36z"
            />
            <Path
                fill="#A9D864"
                d="M45 12h9.3v3.3H45zm-9 3h21.3v3.3H36zm-3 3h30.3v3.3H33zm0 3h33.3v3.3H33zm3 3h15.3v3.3H36zm18 0h9.3v3.3H54zm-15 3h3.3v3.3H39zm12 0h9.3v3.3H51zm-24 3h3.3v3.3H27zm12 0h6.3v3.3H39zm9 0h9.3v3.3H48zm18 0h3.3v3.3H66zm-24 3h12.3v3.3H42zm24 0h3.3v3.3H66zm-48 3h3.3v3.3H18zm24 0h12.3v3.3H42zm0 3h3.3v3.3H42zm3 3h9.3v3.3H45zm0 3h12.3v3.3H45zm0 3h9.3v3.3H45z"
            />
            <Path
                fill="#5DB04B"
                d="M24 18h3.3v3.3H24zm45 0h6.3v3.3H69zm-48 3h12.3v3.3H21zm45 0h9.3v3.3H66zm-45 3h15.3v3.3H21zm30 0h3.3v3.3H51zm12 0h12.3v3.3H63zm-42 3h18.3v3.3H21zm21 0h9.3v3.3H42zm18 0h18.3v3.3H60zm-39 3h6.3v3.3H21zm9 0h9.3v3.3H30zm15 0h3.3v3.3H45zm12 0h9.3v3.3H57zm12 0h9.3v3.3H69zm-48 3h21.3v3.3H21zm39 0h6.3v3.3H60zm9 0h9.3v3.3H69zm-48 3h3.3v3.3H21zm18 0h3.3v3.3H39zm21 0h3.3v3.3H60zm12 0h6.3v3.3H72zm-33 3h3.3v3.3H39z"
            />
            <Path
                fill="#2F8A46"
                d="M9 24h12.3v3.3H9zm66 0h12.3v3.3H75zM9 27h12.3v3.3H9zm69 0h9.3v3.3H78zM9 30h12.3v3.3H9zm69 0h9.3v3.3H78zM9 33h12.3v3.3H9zm69 0h9.3v3.3H78zM9 36h9.3v3.3H9zm54 0h9.3v3.3H63zm15 0h9.3v3.3H78zM9 39h12.3v3.3H9zm51 0h3.3v3.3H60zm12 0h15.3v3.3H72zm-60 3h9.3v3.3H12zm45 0h3.3v3.3H57zm18 0h9.3v3.3H75zm-60 3h6.3v3.3H15zm60 0h6.3v3.3H75zm-60 3h6.3v3.3H15zm60 0h6.3v3.3H75z"
            />
            <Path fill="#FFF9EC" d="M54 33h6.3v3.3H54zm0 3h6.3v3.3H54zm3 3h3.3v3.3H57z" />
            <Path
                fill="#E5482B"
                d="M24 36h15.3v3.3H24zm-3 3h3.3v3.3H21zm9 0h3.3v3.3H30zm6 0h3.3v3.3H36zm-15 3h6.3v3.3H21zm9 0h3.3v3.3H30zm6 0h6.3v3.3H36zm-15 3h3.3v3.3H21zm6 0h6.3v3.3H27zm12 0h3.3v3.3H39zm-18 3h3.3v3.3H21zm6 0h3.3v3.3H27zm6 0h3.3v3.3H33zm6 0h3.3v3.3H39z"
            />
            <Path
                fill="#FF8459"
                d="M24 39h6.3v3.3H24zm9 0h3.3v3.3H33zm-6 3h3.3v3.3H27zm6 0h3.3v3.3H33zm-9 3h3.3v3.3H24zm9 0h6.3v3.3H33zm-9 3h3.3v3.3H24zm6 0h3.3v3.3H30zm6 0h3.3v3.3H36z"
            />
            <Path
                fill="#A560AE"
                d="M45 39h12.3v3.3H45zm-3 3h3.3v3.3H42zm12 0h3.3v3.3H54zm-12 3h3.3v3.3H42zm15 0h3.3v3.3H57zm-15 3h3.3v3.3H42zm12 0h6.3v3.3H54z"
            />
            <Path fill="#E3F3B8" d="M63 39h9.3v3.3H63zm-3 3h15.3v3.3H60zm0 3h15.3v3.3H60zm0 3h15.3v3.3H60z" />
            <Path
                fill="#2B93A1"
                d="M9 51h78.3v3.3H9zm0 3h78.3v3.3H9zm3 3h63.3v3.3H12zm0 3h63.3v3.3H12zm0 3h9.3v3.3H12zm12 0h48.3v3.3H24zm-9 3h6.3v3.3H15zm9 0h48.3v3.3H24zm-6 3h6.3v3.3H18zm12 0h39.3v3.3H30zm-12 3h9.3v3.3H18zm15 0h30.3v3.3H33zm-9 3h36.3v3.3H24zm6 3h21.3v3.3H30z"
            />
            <Path
                fill="#1F7382"
                d="M75 57h9.3v3.3H75zm0 3h9.3v3.3H75zm-3 3h12.3v3.3H72zm0 3h9.3v3.3H72zm-3 3h12.3v3.3H69zm-6 3h15.3v3.3H63zm-3 3h12.3v3.3H60zm-9 3h18.3v3.3H51zm-15 3h24.3v3.3H36zm0 3h24.3v3.3H36z"
            />
            <Path fill="#9AD2D6" d="M21 63h3.3v3.3H21zm0 3h3.3v3.3H21zm3 3h6.3v3.3H24zm3 3h6.3v3.3H27z" />
        </Svg>
    );
}
