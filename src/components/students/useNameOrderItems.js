import { useLocal } from '../../hooks/useLocal';
import { NAME_ORDER } from '../../store/selectors';

const ORDERS = { firstName: 'Sort by first name', lastName: 'Sort by last name' };

/** Menu items for the one name order that every list of students follows. */
export function useNameOrderItems(onChosen) {
    const [current = 'firstName', setOrder] = useLocal(NAME_ORDER);
    return Object.entries(ORDERS).map(([order, label]) => ({
        icon: 'sort',
        label,
        selected: order === current,
        onPress() {
            setOrder(order);
            onChosen?.();
        },
    }));
}
