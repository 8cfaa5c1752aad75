import { useState } from 'react';
import { LIMITS } from '../../config/limits';
import { useAction } from '../../hooks/useAction';
import { useAssistant } from '../../hooks/useAssistant';
import { mayUseCamera, pickPhoto } from '../../services/pickers';
import { photoCall } from '../../utils/assistant/requests';
import { namesFromLines } from '../../utils/classLists/names';
import { PlainError } from '../../utils/common/errors';
import { countLabel } from '../../utils/common/text';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Notice from '../common/Notice';
import Progress from '../common/Progress';

export default function PhotoSource({ onNames }) {
    const assistant = useAssistant();
    const [cameraDenied, setCameraDenied] = useState(false);
    const [foundNone, setFoundNone] = useState(false);

    async function readNames(photo) {
        const reply = await assistant.ask(() => photoCall(photo));
        const names = namesFromLines(reply?.names ?? []);
        setFoundNone(Boolean(reply) && names.length === 0);
        if (names.length === 0) return;
        onNames(
            names,
            reply.leftOut > 0 &&
                `A photo gives at most ${LIMITS.namesPerPhoto} names, so ${countLabel(reply.leftOut, 'was', 'were')} left out. Photograph the rest next.`,
        );
    }

    const picking = useAction(async (source) => {
        if (source === 'camera' && !(await mayUseCamera())) return setCameraDenied(true);
        const photo = await pickPhoto(source).catch((cause) => {
            throw new PlainError('That picture couldn’t be opened. Try a JPEG or PNG.', { cause });
        });
        // Not awaited, so that after Cancel another photo can be picked at once.
        return void (photo && readNames(photo));
    });

    if (assistant.busy) return <Progress message="Reading the names" onCancel={assistant.cancel} />;
    return (
        <EmptyState
            icon="camera"
            title="From a photo"
            message="The whole photo goes to the assistant, last names included, so keep anything else out of the frame. Bellbook keeps no copy."
        >
            <Notice message={picking.error ?? assistant.error ?? (foundNone && 'No names found')} />
            {cameraDenied ? (
                <Notice
                    tone="late"
                    message="Bellbook isn’t allowed to use the camera. Choose a photo from your library instead."
                />
            ) : (
                <Button
                    icon="camera"
                    label="Take a photo"
                    disabled={!assistant.online}
                    onPress={() => picking.run('camera')}
                />
            )}
            <Button
                icon="image"
                variant={cameraDenied ? 'primary' : 'tint'}
                label="Choose from library"
                disabled={!assistant.online}
                onPress={() => picking.run('library')}
            />
        </EmptyState>
    );
}
