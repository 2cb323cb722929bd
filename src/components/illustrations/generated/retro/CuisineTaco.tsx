import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgCuisineTaco(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 96 96" {...props}>
            <Path
                fill="#1B1840"
                d="M45 15h12.3v3.3H45zm-12 3h12.3v3.3H33zm24 0h12.3v3.3H57zm-27 3h3.3v3.3H30zm39 0h3.3v3.3H69zm-45 3h6.3v3.3H24zm48 0h6.3v3.3H72zm-51 3h3.3v3.3H21zm57 0h3.3v3.3H78zm-60 3h3.3v3.3H18zm63 0h3.3v3.3H81zm-66 3h3.3v3.3H15zm66 0h3.3v3.3H81zm-66 3h3.3v3.3H15zm66 0h3.3v3.3H81zm-69 3h3.3v3.3H12zm72 0h3.3v3.3H84zm-72 3h3.3v3.3H12zm75 0h3.3v3.3H87zM9 45h3.3v3.3H9zm75 0h3.3v3.3H84zM9 48h3.3v3.3H9zm78 0h3.3v3.3H87zM9 51h3.3v3.3H9zm78 0h3.3v3.3H87zM6 54h3.3v3.3H6zm84 0h3.3v3.3H90zM6 57h3.3v3.3H6zm84 0h3.3v3.3H90zM6 60h3.3v3.3H6zm87 0h3.3v3.3H93zM6 63h3.3v3.3H6zm87 0h3.3v3.3H93zM6 66h3.3v3.3H6zm87 0h3.3v3.3H93zM6 69h3.3v3.3H6zm78 0h9.3v3.3H84zM6 72h3.3v3.3H6zm60 0h18.3v3.3H66zM6 75h3.3v3.3H6zm42 0h18.3v3.3H48zM9 78h3.3v3.3H9zm24 0h15.3v3.3H33zm-21 3h21.3v3.3H12z"
            />
            <Path
                fill="#5DB04B"
                d="M45 18h12.3v3.3H45zm-3 3h15.3v3.3H42zm3 3h3.3v3.3H45zm-21 3h6.3v3.3H24zm21 0h3.3v3.3H45zm27 0h6.3v3.3H72zm-51 3h9.3v3.3H21zm24 0h3.3v3.3H45zm30 0h6.3v3.3H75zm-57 3h12.3v3.3H18zm57 0h6.3v3.3H75zm-57 3h9.3v3.3H18zm12 0h3.3v3.3H30zm-9 3h6.3v3.3H21z"
            />
            <Path
                fill="#2F8A46"
                d="M33 21h9.3v3.3H33zm24 0h12.3v3.3H57zm-27 3h12.3v3.3H30zm27 0h15.3v3.3H57zm-27 3h12.3v3.3H30zm27 0h3.3v3.3H57zm6 0h9.3v3.3H63zm-24 3h3.3v3.3H39zm39 6h3.3v3.3H78zm-63 3h6.3v3.3H15zm63 0h6.3v3.3H78zm-63 3h6.3v3.3H15zm66 0h6.3v3.3H81zm-69 3h6.3v3.3H12zm3 3h3.3v3.3H15z"
            />
            <Path
                fill="#FFE08A"
                d="M42 24h3.3v3.3H42zm0 3h3.3v3.3H42zm18 0h3.3v3.3H60zm-18 3h3.3v3.3H42zm18 0h3.3v3.3H60zm0 3h3.3v3.3H60zm-33 3h3.3v3.3H27zm0 3h3.3v3.3H27zm-9 21h6.3v3.3H18z"
            />
            <Path
                fill="#E5482B"
                d="M48 24h9.3v3.3H48zm0 3h9.3v3.3H48zm-18 3h9.3v3.3H30zm18 0h9.3v3.3H48zm18 0h9.3v3.3H66zm-36 3h12.3v3.3H30zm36 0h9.3v3.3H66zm-33 3h6.3v3.3H33zm33 0h6.3v3.3H66zm-45 6h3.3v3.3H21zm-3 3h9.3v3.3H18zm0 3h9.3v3.3H18zm3 3h6.3v3.3H21z"
            />
            <Path
                fill="#83472A"
                d="M57 30h3.3v3.3H57zm6 0h3.3v3.3H63zm-21 3h18.3v3.3H42zm21 0h3.3v3.3H63zm-24 3h12.3v3.3H39zm33 0h6.3v3.3H72zm-42 3h12.3v3.3H30zm45 0h3.3v3.3H75zm-51 3h12.3v3.3H24zm3 3h6.3v3.3H27zm0 3h3.3v3.3H27zm-12 3h6.3v3.3H15zm12 0h3.3v3.3H27zm-12 3h12.3v3.3H15zm-3 3h15.3v3.3H12zm-3 3h9.3v3.3H9zm3 3h12.3v3.3H12zm0 3h12.3v3.3H12zm0 3h12.3v3.3H12zm0 3h12.3v3.3H12zm3 3h9.3v3.3H15z"
            />
            <Path
                fill="#FFC93C"
                d="M51 36h15.3v3.3H51zm-9 3h33.3v3.3H42zm-6 3h45.3v3.3H36zm-3 3h51.3v3.3H33zm-3 3h57.3v3.3H30zm0 3h36.3v3.3H30zm39 0h18.3v3.3H69zm-42 3h15.3v3.3H27zm18 0h45.3v3.3H45zm-18 3h63.3v3.3H27zm-3 3h69.3v3.3H24zm0 3h69.3v3.3H24zm0 3h69.3v3.3H24zm0 3h60.3v3.3H24zm0 3h42.3v3.3H24zm0 3h24.3v3.3H24zm0 3h9.3v3.3H24z"
            />
            <Path
                fill="#EBA421"
                d="M12 48h3.3v3.3H12zm0 3h3.3v3.3H12zm54 0h3.3v3.3H66zM9 54h6.3v3.3H9zm33 0h3.3v3.3H42zM9 57h3.3v3.3H9zm0 6h3.3v3.3H9zm0 3h3.3v3.3H9zm0 3h3.3v3.3H9zm0 3h3.3v3.3H9zm0 3h6.3v3.3H9zm3 3h12.3v3.3H12z"
            />
        </Svg>
    );
}
