import Header from './Header';
import Page from './Page';
import PageWidth from './PageWidth';
import ScreenBody from './ScreenBody';

/** `top` stays in place under the header while the body scrolls. */
export default function Screen({ title, subtitle, large, actions, top, ...body }) {
    return (
        <Page>
            <PageWidth wide={body.wide} gap="sm">
                <Header title={title} subtitle={subtitle} large={large} actions={actions} />
                {top}
            </PageWidth>
            <ScreenBody {...body} />
        </Page>
    );
}
