import { Linking, StyleSheet } from 'react-native';
import { useEdit } from '../../hooks/useEdit';
import { itemProblem } from '../../utils/lessons/planForm';
import { linkIn } from '../../utils/lessons/resources';
import IconButton from '../common/IconButton';
import Stack from '../common/Stack';
import FieldError from '../fields/FieldError';
import Input from '../fields/Input';

const PLACEHOLDERS = {
    objectives: 'What will they be able to do?',
    resources: 'A thing to bring, or a link',
};

export default function LineItem({ section, item, name, autoFocus, onChange }) {
    const { attempt } = useEdit();
    const link = section === 'resources' && linkIn(item);
    return (
        <>
            <Stack row top gap="none">
                <Input
                    multiline
                    label={name}
                    placeholder={PLACEHOLDERS[section]}
                    autoFocus={autoFocus}
                    value={item}
                    onChange={onChange}
                    style={styles.line}
                />
                {link && (
                    <IconButton
                        bare
                        icon="link"
                        label={`Open ${link}`}
                        onPress={() => attempt(() => Linking.openURL(link))}
                    />
                )}
            </Stack>
            <FieldError message={itemProblem(section, item)} />
        </>
    );
}

const styles = StyleSheet.create({ line: { flex: 1 } });
