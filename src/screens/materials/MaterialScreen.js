import { useState } from 'react';
import MissingScreen from '../../components/common/MissingScreen';
import { useRecords, useSchedule } from '../../hooks/useRecords';
import MaterialBrief from './MaterialBrief';
import MaterialEditor from './MaterialEditor';

export default function MaterialScreen({ params }) {
    const saved = useRecords('materials').find(({ id }) => id === params.materialId);
    const plan = useSchedule(params.courseId).plans.find(({ id }) => id === params.planId);
    const [brief, setBrief] = useState({ type: 'text', prompt: '', plan });
    const [suggestion, setSuggestion] = useState(null);

    if (saved) return <MaterialEditor saved={saved} material={saved} />;
    if (params.materialId) return <MissingScreen what="material" />;
    if (suggestion) return <MaterialEditor {...suggestion} onStartAgain={() => setSuggestion(null)} />;
    return (
        <MaterialBrief
            brief={brief}
            onChange={(fields) => setBrief({ ...brief, ...fields })}
            onSuggestion={setSuggestion}
        />
    );
}
