import { useRecords } from '../../hooks/useRecords';
import { newestFirst } from '../../utils/common/lists';
import CardList from '../common/CardList';
import EmptyState from '../common/EmptyState';
import MaterialRow from './MaterialRow';

export default function MaterialList() {
    const materials = newestFirst(useRecords('materials'));
    return (
        <CardList
            header={
                materials.length === 0 && (
                    <EmptyState
                        icon="slides"
                        title="No materials yet"
                        message="Tap New material to draft a worksheet, an image or slides, from a few words or a lesson plan."
                    />
                )
            }
            sections={[{ data: materials }]}
            renderItem={(material) => <MaterialRow material={material} />}
        />
    );
}
