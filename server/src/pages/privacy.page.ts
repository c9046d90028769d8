import type { PageContent } from './page-layout';

export const PRIVACY_PAGE: PageContent = {
  title: 'Privacy',
  body: `<p>A ride is private until you post it. Bendline has no ads and no advertising trackers.</p>
    <section>
      <h2>What this server stores</h2>
      <ul>
        <li>Your e-mail address, to send you sign-in codes.</li>
        <li>Your profile, bikes, photos, posts, comments, likes, follows, blocks and reports.</li>
        <li>Each ride that you save, with its full route, times and speeds, and where its photos were taken.</li>
        <li>The areas hidden around the ends of rides that you post or preview, so that they stay hidden in the same way.</li>
        <li>A hash of your network address, for a few hours after you ask for a code, to limit abuse.</li>
      </ul>
      <p>The operator can access this data. The server's logs hold no e-mail address or position.</p>
    </section>
    <section>
      <h2>Your location</h2>
      <p>The app reads your location on the Record screen and while you record a ride. It reads it in the
        background only while you record. It sends a route to this server only when you save the ride.</p>
      <p>A GPX file that you export holds the whole route, including its start and finish. Your phone's own
        backup may include rides that are stored on it.</p>
    </section>
    <section>
      <h2>What other riders see</h2>
      <ul>
        <li>Your profile, garage, ride count, badges and their dates, followers, follows, likes and comments.</li>
        <li>Your posts and the photos that you choose for them. Anyone you haven't blocked can follow you and
          then see your followers-only posts.</li>
        <li>A post's route without its start and finish, unless you turn that protection off. The post also shows
          the bike, the distance, the moving time and when you posted it.</li>
      </ul>
      <p>They never see your e-mail address, top speed, notes or a ride's time of day. Every photo file is stripped
        of its location and camera details. A posted photo gets a pin only if it was taken along the visible route.</p>
    </section>
    <section>
      <h2>Other services</h2>
      <p>Google Maps draws the maps, so Google learns which area a map shows. Firebase Crashlytics receives
        crash reports with your phone's model and an installation id, but not your position or e-mail address.
        The operator's mail provider delivers your codes.</p>
    </section>
    <section>
      <h2>Deleting your data</h2>
      <p>Deleting a ride also deletes its posts and photos. Deleting your account, in Settings or
        <a href="delete-account">on this site</a>, removes everything from the server at once. Copies may
        remain in the operator's backups until those expire.</p>
    </section>`,
};
