import { useDispatch } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { useAction } from '../../hooks/useAction';
import { useEdit } from '../../hooks/useEdit';
import { CHECK_THE_FIELDS } from '../../hooks/useForm';
import { deckBytes } from '../../services/decks/deck';
import { shareFile } from '../../services/sharing';
import { saveMaterial } from '../../store/changes/materials';
import { PlainError } from '../../utils/common/errors';
import { worksheetPage } from '../../utils/documents/lessonPages';
import { materialProblems } from '../../utils/materials/materials';
import MenuSheet from '../sheets/MenuSheet';
import { pageItems } from '../sheets/pageItems';

/** The props of the button that sends a material out of the app. */
export function useMaterialSharing({ saved, material, image }) {
    const dispatch = useDispatch();
    const { openSheet } = useOverlays();
    const { attempt } = useEdit();
    const { type, title, body, slides } = material;

    async function exportDeck() {
        if (materialProblems(material).slides) throw new PlainError(CHECK_THE_FIELDS);
        const bytes = await deckBytes(material);
        await shareFile(title, 'pptx', bytes);
        // A suggestion that isn't saved leaves no file behind.
        if (saved) await dispatch(saveMaterial(saved, {}, { extension: 'pptx', bytes }));
    }

    const worksheetItems = [
        ...pageItems('the worksheet', () => worksheetPage(material)),
        {
            icon: 'file',
            label: 'Share as text',
            onPress: () => shareFile(title, 'txt', `${title}\n\n${body ?? ''}`),
        },
    ];
    const { send, ...button } = {
        text: {
            label: 'Print or share',
            send: () => openSheet(<MenuSheet title={title} items={worksheetItems} />),
        },
        image: { label: 'Share', disabled: !image, send: () => shareFile(title, 'png', image) },
        presentation: { label: 'Export .pptx', disabled: !slides?.length, send: exportDeck },
    }[type];

    const { run, busy } = useAction(() => attempt(send));
    return { ...button, busy, onPress: run };
}
