import { View } from 'react-native';
import Card from './Card';
import SectionTitle from './SectionTitle';

/** A titled card of rows, or with `padded`, of free content. */
export default function Section({ title, action, padded, children }) {
    return (
        <View>
            <SectionTitle title={title} action={action} />
            <Card rows={!padded}>{children}</Card>
        </View>
    );
}
