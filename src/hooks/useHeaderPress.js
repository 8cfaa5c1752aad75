import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Answers the button that the course's header shows for this tab. */
export function useHeaderPress(onPress) {
    const navigation = useNavigation();
    useEffect(() => navigation.addListener('headerPress', onPress), [navigation, onPress]);
}
