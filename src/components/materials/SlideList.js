import { useState } from 'react';
import { LIMITS } from '../../config/limits';
import { slideProblem } from '../../utils/materials/materials';
import AddRow from '../common/AddRow';
import { Box } from '../common/primitives';
import Reorderable from '../common/Reorderable';
import Section from '../common/Section';
import FieldError from '../fields/FieldError';
import Input from '../fields/Input';

function SlideItem({ item, name, autoFocus, onChange }) {
    return (
        <>
            <Input
                multiline
                variant="inputStrong"
                label={`${name} title`}
                placeholder="Slide title"
                autoFocus={autoFocus}
                value={item.title}
                onChange={(title) => onChange({ ...item, title })}
            />
            <Input
                multiline
                variant="body"
                label={`${name} bullets`}
                placeholder="One bullet on each line"
                style={{ paddingTop: 0 }}
                value={item.bullets.join('\n')}
                onChange={(text) => onChange({ ...item, bullets: text.split('\n') })}
            />
            <FieldError message={slideProblem(item)} />
        </>
    );
}

export default function SlideList({ value: slides, onChange }) {
    const [focusIndex, setFocusIndex] = useState();
    function add() {
        setFocusIndex(slides.length);
        onChange([...slides, { title: '', bullets: [] }]);
    }
    return (
        <Section title="Slides">
            <Box>
                <Reorderable
                    items={slides}
                    noun="Slide"
                    Item={SlideItem}
                    focusIndex={focusIndex}
                    onChange={onChange}
                />
                <AddRow
                    label="Add slide"
                    full={
                        slides.length >= LIMITS.slides &&
                        `A presentation holds at most ${LIMITS.slides} slides.`
                    }
                    onPress={add}
                />
            </Box>
        </Section>
    );
}
