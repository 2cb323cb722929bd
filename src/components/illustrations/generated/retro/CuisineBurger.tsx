import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgCuisineBurger(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 96 96" {...props}>
            <Path
                fill="#1B1840"
                d="M39 9h18.3v3.3H39zm-9 3h9.3v3.3H30zm27 0h12.3v3.3H57zm-33 3h6.3v3.3H24zm45 0h3.3v3.3H69zm-48 3h3.3v3.3H21zm51 0h3.3v3.3H72zm-54 3h3.3v3.3H18zm57 0h3.3v3.3H75zm-60 3h3.3v3.3H15zm63 0h3.3v3.3H78zm-66 3h3.3v3.3H12zm69 0h3.3v3.3H81zm-69 3h3.3v3.3H12zm69 0h3.3v3.3H81zm-69 3h3.3v3.3H12zm69 0h3.3v3.3H81zm-69 3h3.3v3.3H12zm69 0h3.3v3.3H81zm-69 3h3.3v3.3H12zm69 0h3.3v3.3H81zM9 42h3.3v3.3H9zm75 0h3.3v3.3H84zM6 45h3.3v3.3H6zm81 0h3.3v3.3H87zM9 48h3.3v3.3H9zm75 0h3.3v3.3H84zm-72 3h3.3v3.3H12zm69 0h3.3v3.3H81zm-69 3h3.3v3.3H12zm69 0h3.3v3.3H81zm-69 3h3.3v3.3H12zm69 0h3.3v3.3H81zM9 60h3.3v3.3H9zm75 0h3.3v3.3H84zM9 63h3.3v3.3H9zm75 0h3.3v3.3H84zM9 66h3.3v3.3H9zm75 0h3.3v3.3H84zM9 69h3.3v3.3H9zm75 0h3.3v3.3H84zm-72 3h3.3v3.3H12zm69 0h3.3v3.3H81zm-69 3h3.3v3.3H12zm69 0h3.3v3.3H81zm-69 3h3.3v3.3H12zm69 0h3.3v3.3H81zm-66 3h3.3v3.3H15zm63 0h3.3v3.3H78zm-60 3h60.3v3.3H18z"
            />
            <Path
                fill="#E39A45"
                d="M39 12h18.3v3.3H39zm-9 3h36.3v3.3H30zm-6 3h21.3v3.3H24zm24 0h21.3v3.3H48zm-27 3h12.3v3.3H21zm15 0h33.3v3.3H36zm-18 3h39.3v3.3H18zm42 0h12.3v3.3H60zm-45 3h57.3v3.3H15zm0 3h24.3v3.3H15zm27 0h21.3v3.3H42zm24 0h6.3v3.3H66zm-51 3h9.3v3.3H15zm12 0h45.3v3.3H27zm-12 3h57.3v3.3H15zm0 39h66.3v3.3H15zm0 3h66.3v3.3H15zm3 3h60.3v3.3H18z"
            />
            <Path
                fill="#C0742C"
                d="M66 15h3.3v3.3H66zm3 3h3.3v3.3H69zm0 3h6.3v3.3H69zm3 3h6.3v3.3H72zm0 3h9.3v3.3H72zm0 3h9.3v3.3H72zm0 3h9.3v3.3H72zm0 3h9.3v3.3H72zm-57 3h66.3v3.3H15zm3 3h60.3v3.3H18zm-3 30h66.3v3.3H15z"
            />
            <Path
                fill="#FFF9EC"
                d="M45 18h3.3v3.3H45zm-12 3h3.3v3.3H33zm24 3h3.3v3.3H57zm-18 6h3.3v3.3H39zm24 0h3.3v3.3H63zm-39 3h3.3v3.3H24z"
            />
            <Path
                fill="#5DB04B"
                d="M12 42h6.3v3.3H12zm66 0h6.3v3.3H78zM9 45h78.3v3.3H9zm3 3h24.3v3.3H12zm30 0h15.3v3.3H42zm21 0h21.3v3.3H63zm-36 3h3.3v3.3H27zm21 0h3.3v3.3H48z"
            />
            <Path
                fill="#E5482B"
                d="M36 48h6.3v3.3H36zm21 0h6.3v3.3H57zm-42 3h12.3v3.3H15zm15 0h18.3v3.3H30zm21 0h30.3v3.3H51zm-36 3h66.3v3.3H15z"
            />
            <Path
                fill="#FFC93C"
                d="M15 57h66.3v3.3H15zm12 3h12.3v3.3H27zm24 0h18.3v3.3H51zm-21 3h3.3v3.3H30zm24 0h12.3v3.3H54zm6 3h3.3v3.3H60z"
            />
            <Path
                fill="#83472A"
                d="M12 60h15.3v3.3H12zm27 0h12.3v3.3H39zm30 0h15.3v3.3H69zm-57 3h18.3v3.3H12zm21 0h21.3v3.3H33zm33 0h18.3v3.3H66zm-54 3h48.3v3.3H12zm51 0h21.3v3.3H63zm-51 3h72.3v3.3H12z"
            />
        </Svg>
    );
}
