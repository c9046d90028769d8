import type { PageContent } from './page-layout';

export const COMMUNITY_RULES_PAGE: PageContent = {
  title: 'Community rules',
  body: `<p>Bendline is for sharing good roads. By using it, you agree to these rules.</p>
    <section>
      <h2>Ride your own ride</h2>
      <p>Don't promote racing on public roads, riding impaired or anything else that puts people in danger.
        Stop before you use your phone.</p>
    </section>
    <section>
      <h2>Respect other riders</h2>
      <p>No harassment, threats or hate. No sexual, violent or illegal content. No spam, and no pretending to
        be someone else.</p>
    </section>
    <section>
      <h2>Keep private things private</h2>
      <p>Never reveal where someone lives or keeps a bike. Post only photos that you have the right to share,
        and check them for number plates and front doors.</p>
    </section>
    <section>
      <h2>When someone breaks the rules</h2>
      <p>Report the post, comment or rider from its menu. They aren't told who reported them. You can also
        block a rider, which hides each of you from the other.</p>
      <p>The operator can remove content and suspend accounts. To appeal, use the address below.</p>
    </section>`,
};
