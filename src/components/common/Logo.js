import { Image, StyleSheet } from 'react-native';
import logo from '../../../assets/logo.png';

export default function Logo() {
    return <Image source={logo} style={styles.logo} aria-hidden />;
}

const styles = StyleSheet.create({ logo: { width: 72, height: 72, alignSelf: 'center' } });
