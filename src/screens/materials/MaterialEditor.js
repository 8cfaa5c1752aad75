import { useDispatch } from 'react-redux';
import SuggestionNote from '../../components/assistant/SuggestionNote';
import Button from '../../components/common/Button';
import FormScreen from '../../components/common/FormScreen';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import TextField from '../../components/fields/TextField';
import Picture from '../../components/materials/Picture';
import SlideList from '../../components/materials/SlideList';
import { useMaterialSharing } from '../../components/materials/useMaterialSharing';
import { useLeaveGuard } from '../../components/sheets/useLeaveGuard';
import { MATERIAL_TYPES } from '../../config/choices';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useEdit } from '../../hooks/useEdit';
import { useForm } from '../../hooks/useForm';
import { useMediaFile } from '../../hooks/useMediaFile';
import { deleteMaterial, saveMaterial } from '../../store/changes/materials';
import { pick } from '../../utils/common/values';
import { materialProblems, tidyMaterial } from '../../utils/materials/materials';

export default function MaterialEditor({ saved, material, newImage, onStartAgain }) {
    const dispatch = useDispatch();
    const { mediaStore } = useServices();
    const { toast } = useOverlays();
    const { edit } = useEdit();
    const { type } = material;
    const storedImage = useMediaFile(type === 'image' && saved?.fileKey);
    const image = newImage ?? storedImage.bytes;

    const form = useForm({
        initial: pick(material, ['type', 'title', 'body', 'slides', 'lessonPlanId']),
        validate: materialProblems,
        async onSubmit(values) {
            await dispatch(
                saveMaterial(saved, tidyMaterial(values), newImage && { extension: 'png', bytes: newImage }),
            );
            toast('Material saved');
            leave();
        },
    });
    const leave = useLeaveGuard(form.dirty || !saved);
    const sharing = useMaterialSharing({ saved, material: tidyMaterial(form.values), image });
    const remove = async () => (await edit(deleteMaterial(saved), 'Material deleted')) && leave();

    const content = (
        <>
            {!saved && (
                <SuggestionNote
                    actions={form.dirty ? [] : [{ label: 'Change the request', onPress: onStartAgain }]}
                />
            )}
            <TextField label="Title" {...form.field('title')} />
            {type === 'text' && <TextField multiline label="Worksheet" {...form.field('body')} />}
            {type === 'presentation' && <SlideList {...form.field('slides')} />}
            {image && <Picture bytes={image} />}
            {storedImage.missing && <Notice tone="late" message="File unavailable" />}
            {saved && <Button variant="danger" icon="trash" label="Delete material" onPress={remove} />}
        </>
    );

    // With nowhere to keep it, a new image can only be shared.
    if (newImage && !mediaStore)
        return (
            <Screen title={MATERIAL_TYPES[type]} footer={<Button grow icon="share" {...sharing} />}>
                {content}
            </Screen>
        );
    return (
        <FormScreen
            title={MATERIAL_TYPES[type]}
            form={form}
            submitLabel="Save material"
            beside={<Button beside variant="tint" icon="share" {...sharing} />}
        >
            {content}
        </FormScreen>
    );
}
