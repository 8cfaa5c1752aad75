import { useNavigation } from '@react-navigation/native';
import { MATERIAL_TYPES } from '../../config/choices';
import { fullDateLabel } from '../../utils/common/dateLabels';
import { dateOf } from '../../utils/common/dates';
import { countLabel, dotted } from '../../utils/common/text';
import Row from '../common/Row';

const ICONS = { text: 'file', image: 'image', presentation: 'slides' };

export default function MaterialRow({ material: { id, type, title, slides, createdAt } }) {
    const { navigate } = useNavigation();
    return (
        <Row
            icon={ICONS[type]}
            title={title}
            subtitle={dotted(
                MATERIAL_TYPES[type],
                slides && countLabel(slides.length, 'slide'),
                fullDateLabel(dateOf(createdAt)),
            )}
            onPress={() => navigate('Material', { materialId: id })}
        />
    );
}
