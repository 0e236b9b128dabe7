import type { Scenario } from 'domain/goal';

/** One answer per scenario, without fillers. A line is a sentence, and `*` marks a strong one. */
export const ANSWERS: Record<Scenario, string> = {
  interview: `
    Two years ago I sent a price list to every customer we had, and it was the wrong one.
    I had noticed that the date looked odd, but I was new and I didn't want to ask.
    *That silence cost us more than any question could have.
    By lunchtime three people had ordered at last year's prices.
    I went to my manager before she heard it from anyone else.
    Then I rang all forty customers that afternoon and told them what had happened.
    I think most of them were surprised to get a call at all.
    We honoured the three orders, and one of those buyers is now our biggest account.
    *I would rather ask an obvious question than ship a confident guess.
    The next week I wrote a short checklist for anything that leaves the building.
    Now every list gets a second reader, and that has caught three more mistakes.
    When someone joins the team, I tell them this story on their first day.
    They always relax a little when they hear it.
    It shows them that owning up early is normal here.
    It also changed how I plan my week, because I leave an hour for checking before every deadline.
    That hour felt slow at first, but it has saved whole days since.
    My manager still brings it up, usually when she wants me to train somebody.
    I used to believe that good people never slipped.
    These days I look at how quickly they put things right.`,
  pitching: `
    Every evening the bakery on my street throws away forty loaves.
    Two doors down, a family is working out how to stretch dinner.
    *The food is already there, and only the introduction is missing.
    We built a service that lets a shop list its leftovers in ten seconds.
    Neighbours get one message at five o'clock and collect on their way home.
    We started with six shops in March, and today we have ninety.
    The average shop earns two hundred pounds a month from food it used to bin.
    I think the surprise was how many people came back to pay full price.
    We take a tenth of each sale, and we have never spent a penny on adverts.
    *Nobody has to change a habit, they only have to cross the road.
    The big delivery firms ignore this market because the orders are small.
    Small orders suit us, since we have no vans and no warehouses.
    Our team has run shops, and we know how busy closing time gets.
    The next step is three more towns before the summer.
    Each town pays for itself within five months.
    We need two more people to get there, one for the shops and one for the product.
    I am asking for half an hour next week to show you the numbers.
    Come at five, and you can watch the shelves empty for yourself.`,
  dating: `
    My perfect Sunday starts with a very cold swim.
    I took it up after a friend dared me, and I complained the whole way there.
    *For two minutes in that water I can't worry about anything.
    Afterwards we all stand around in ridiculous coats and share a flask of tea.
    There is a retired judge, a bus driver and a woman who keeps bees.
    I guess I go for them as much as for the swimming.
    Then I walk home through the market and buy something I don't know how to cook.
    Last week it was artichokes, and the artichokes won.
    *I am happiest when I'm a beginner at something.
    The afternoon is for a long phone call with my sister.
    She lives in Lisbon and reports on her neighbours as if they were a television series.
    By the evening I am on the sofa with a book I have been finishing since spring.
    It isn't glamorous, but I wake up on Monday feeling that I had a proper weekend.
    I'd love to hear what yours would be, and whether there is any cold water in it.`,
  'on-camera': `
    Your houseplant is probably dying of kindness.
    I killed eleven of them before I learnt the three checks I'm about to show you.
    *Water the soil, never the calendar.
    First, push a finger in as far as the second knuckle.
    If it comes out damp, put the watering can down and walk away.
    Second, lift the pot, because a thirsty plant weighs almost nothing.
    Third, look underneath and make sure the water has somewhere to go.
    I think that last one catches nearly everybody.
    This fern sat in a puddle for a month while I wondered what was wrong.
    *A plant forgives a dry week far sooner than a wet one.
    Six weeks later it has nine new leaves, and I have done less work than ever.
    In winter you can halve everything, because the plant is resting.
    Move it nearer the window and keep it away from the radiator.
    Go and try the first check now, and tell me what you find.`,
  social: `
    I once went to the wrong wedding and stayed for an hour.
    There were two receptions in the same hotel, and I followed the music.
    *Nobody questions a person who is carrying a present.
    I signed the guest book and had a lovely chat with somebody's aunt.
    She asked how I knew the groom, and I said we had been at school together.
    Maybe the first clue was that the groom was about sixty.
    When the couple walked in, I realised I had never seen either of them in my life.
    I confessed to the aunt, and she laughed until she had to sit down.
    Then she walked me across the corridor and introduced me to my own friends.
    *The best evenings start when the plan goes wrong.
    We still send each other a card every December.
    Somewhere there is a wedding album with me in the back row, looking delighted.
    I read the sign on the door twice these days.
    Has anyone else here turned up somewhere they really shouldn't have been?`,
};

/** Sentences of decreasing length, which bring a transcript to an exact word count. */
export const CLOSING_SENTENCES = `
  Looking back, I would not change very much about how it went.
  That part has stayed with me.
  It really has.
  That's my answer.
  Thank you.
  Thanks.`;
