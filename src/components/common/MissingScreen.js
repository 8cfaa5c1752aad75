import EmptyState from './EmptyState';
import Screen from './Screen';

export default function MissingScreen({ what }) {
    return (
        <Screen title="Not here">
            <EmptyState
                icon="search"
                title={`This ${what} isn’t here`}
                message="It may have been deleted, or not have reached this device yet."
            />
        </Screen>
    );
}
