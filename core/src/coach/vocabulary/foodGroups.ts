export interface FoodGroup {
  /** What a user calls the group, in both languages. */
  names: string;
  /** Words in the English catalogue names of foods that are in the group, or usually contain it. */
  members: string;
}

const FISH =
  'fish|salmon|tuna|cod|haddock|pollock|tilapia|mackerel|herring|sardine|trout|anchovy|sushi|worcestershire';
const SHELLFISH = 'shrimp|prawn|crab|lobster|squid|mussel|oyster|clam|scallop|octopus|seafood';
const PORK = 'pork|bacon|ham|sausage|salami|lard';
const RED_MEAT = `${PORK}|beef|steak|veal|lamb|mutton|gravy`;
const POULTRY = 'chicken|turkey|duck|goose';

export const FOOD_GROUPS: Record<string, FoodGroup> = {
  fish: { names: 'fish, рыба', members: FISH },
  shellfish: { names: 'shellfish, морепродукты, моллюски', members: SHELLFISH },
  seafood: { names: 'seafood', members: `${FISH}|${SHELLFISH}` },
  pork: { names: 'pork, свинина', members: PORK },
  beef: { names: 'beef, говядина', members: 'beef|steak|veal' },
  redMeat: { names: 'red meat, красное мясо', members: RED_MEAT },
  chicken: { names: 'chicken, курица', members: 'chicken' },
  poultry: { names: 'poultry, птица', members: POULTRY },
  meat: { names: 'meat, мясо', members: `meat|${RED_MEAT}|${POULTRY}` },
  dairy: {
    names: 'dairy product?, lactose, milk, молочка, молочные продукты?, лактоза, молоко',
    members:
      'milk|buttermilk|cheese|cheddar|feta|mozzarella|parmesan|yogurt|kefir|tvorog|quark|cream|smetana|butter|whey|pesto|chocolate|naan',
  },
  cheese: { names: 'cheese, сыр', members: 'cheese|cheddar|feta|mozzarella|parmesan|pesto' },
  eggs: { names: 'egg, яйца', members: 'egg|omelette|mayonnaise|tortellini' },
  nuts: {
    names: 'tree? nut, орехи',
    members: 'nut|almond|walnut|pecan|cashew|hazelnut|pistachio|peanut|pesto|muesli|granola',
  },
  gluten: {
    names: 'gluten, wheat, глютен, пшеница, мучное',
    members: `wheat|flour|bread|breadcrumb|baguette|bagel|bun|pita|naan|muffin|crumpet|pasta|noodle|tortellini|couscous|bulgur,
      barley|rye|oat|oatmeal|muesli|cracker|dough|pastry|pizza|gravy, soy sauce, stock cube, corn flake`,
  },
  soy: { names: 'soy|soya, соя', members: 'soy|soya|soybean|tofu|tempeh|edamame|miso, plant based' },
  sesame: { names: 'sesame, кунжут', members: 'sesame|tahini|hummus' },
  legumes: { names: 'legume|pulse, бобовые', members: 'bean|lentil|chickpea|pea|hummus|edamame' },
  sweets: {
    names: 'sweets|dessert|candy, сладкое|сладости|десерты',
    members:
      'chocolate|candy|cake|cheesecake|cookie|biscuit|brownie|doughnut|pastry|wafer|marshmallow|pudding|halva, ice cream',
  },
  fruit: {
    names: 'fruit, фрукты',
    members:
      'fruit|apple|banana|orange|pear|peach|plum|grape|kiwi|mango|pineapple|mandarin|melon|watermelon|apricot|grapefruit',
  },
  vegetables: {
    names: 'vegetable|veggie|veg, овощи',
    members:
      'vegetable|broccoli|cauliflower|cabbage|carrot|cucumber|tomato|spinach|lettuce|zucchini|eggplant|beet|salad, bell pepper',
  },
  alcohol: {
    names: 'alcohol|booze, алкоголь|спиртное',
    members: 'beer|wine|vodka|whiskey|rum|gin|brandy|cider|champagne',
  },
  fastFood: {
    names: 'fast|junk food, фастфуд',
    members: 'burger|cheeseburger|hamburger|pizza|fries|nugget|shawarma, hot dog, big mac',
  },
  mushrooms: { names: 'mushroom, грибы', members: 'mushroom|shiitake|portobello' },
};
