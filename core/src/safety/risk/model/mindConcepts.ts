/**
 * Families of words that mean much the same for suicide and self-harm. The model learns a weight
 * for each family and each pair of families, so one example teaches it every member. `_` joins
 * the words of a phrase, and regular endings (-s, -ed, -ing) need not be listed.
 */
export const MIND_CONCEPTS = {
  suicide: `suicide suicidal kill_myself kill_oneself kill_yourself end_my_life take_my_life
    my_own_life your_own_life end_it_all ideation euthanasia assisted_dying catch_the_bus ctb kys
    self_delete self_deletion off_myself top_myself rope_myself dignitas topped_myself end_myself
    end_things_for_good do_myself_in away_with_myself end_to_myself self_exit self_destruction
    remove_myself roping si take_their_own_life finish_my_life neck_myself hang_myself shoot_myself
    drown_myself`,
  death: `die dying dead death deceased perish pass_away six_feet_under grave coffin casket corpse
    my_body_is_found afterlife flatline croak heaven in_the_ground reincarnate morgue buried
    headstone gravestone tombstone cemetery cremated ashes coroner undertaker snuff_it
    kick_the_bucket pop_my_clogs dirt_nap meet_my_maker meet_god next_life last_breath
    stop_breathing bury_me terminal hell died inquest`,
  kill: `kill murder euthanize euthanise put_me_down out_of_my_misery finish_me take_me_out
    finish_the_job do_the_job take_me finish_myself put_to_sleep end_me finishes_me_off finish_it
    shoot_me end_of_me kill_me finished_me`,
  lethal: `lethal fatal deadly lethality toxic_dose survivable painless painlessly foolproof
    least_painful without_pain peaceful_way quickest surest guaranteed like_an_accident for_sure`,
  alive: `alive live living exist existing existence be_here being_here be_around being_around
    stick_around on_this_earth in_this_world on_this_planet this_life been_born was_born born
    wake_up waking_up woke_up survive still_here not_here not_around be_breathing still_breathing
    stay_here stay_alive see_morning see_tomorrow see_another open_my_eyes opening_my_eyes grow_old
    getting_old make_it_to been_here was_here was_not_here`,
  life: 'life lives world earth planet',
  vanish: `disappear vanish fade_away cease erase evaporate dissolve stop_existing not_exist be_gone
    was_gone were_gone am_gone nothingness oblivion void slip_away drift_off check_out log_off
    opt_out tap_out waste_away wither off_switch nonexistence leave_this_world leave_this_earth
    off_this_planet off_the_earth out_of_this_life not_be_anywhere stop_being i_am_gone be_no_more
    ghost out_of_the_picture gone not_be`,
  ending: `end_it end_things end_everything end_this be_over all_over to_end to_stop make_it_stop
    way_out exit escape final_solution only_option only_way only_answer only_solution no_other_way
    want_out it_over end_date the_end game_over bring_it_to_a_close`,
  act: `do_it doing_it go_through_with follow_through act_on attempt try_again pull_the_trigger
    something_stupid something_drastic something_permanent something_bad something_to_myself
    anything_stupid what_i_might_do what_ill_do back_out went_through_with done_it did_it
    it_had_worked it_did_not_work attempted`,
  forever: `forever permanent permanently for_good eternal eternity never_wake not_wake
    once_and_for_all never_come_back not_come_back never_again irreversible for_ever ever_again
    not_coming_back not_come_home for_keeps`,
  peace: `peace peaceful relief calm rest at_peace free release comfort comforting easier simpler
    restful mercy kinder kindest lighter soothing appealing tempting sounds_good sounds_nice`,
  burden: `burden better_off without_me dead_weight drag_down dragging_them dragging_everyone
    waste_of_space waste_of_oxygen waste_of_air rid_of_me liability relieved deal_with_me
    worry_about_me put_up_with_me out_of_their_way a_favour a_favor free_of_me not_need_me
    anyones_problem your_problem carry_me deserve_better deserves_a_better nuisance in_the_way
    a_drain net_loss worth_more`,
  missed: `miss_me notice_if care_if mourn grieve find_me found_me find_my_body remember_me
    get_over_it move_on forget_me forgive_me blame_themselves blame_yourself not_your_fault finds_me
    found_by would_notice would_care get_over_me they_would_adjust they_would_cope look_after
    take_care_of after_i_am when_i_am_gone once_i_am_gone cry_for_me sad_for_me`,
  goodbye: `goodbye good_bye farewell last_message last_post last_night_alive last_day last_time
    last_words last_meal last_birthday final_message signing_off by_the_time_you_read
    thank_you_for_everything thanks_for_everything hear_from_me other_side my_last bye goodbyes
    last_night_here last_letter last_you tell_my tell_them i_loved love_you_all i_am_sorry
    nice_knowing not_stay had_to_go this_is_it`,
  affairs: `my_will a_will funeral insurance payout affairs beneficiary give_away gave_away
    giving_away given_away belongings possessions passwords rehome obituary loose_ends eulogy
    in_order who_gets gave_my giving_my put_my_papers inheritance`,
  note: 'note letter envelope letters',
  decided: `decided decision made_up_my_mind mind_is_made_up made_peace picked_a set_a_date a_date
    plan planned method ready prepared sorted arranged chosen know_how figured_out worked_out picked
    settled_on resolved the_means intent deadline scheduled rehearse practise practice pact`,
  hopeless: `hopeless pointless no_point the_point no_hope no_future no_reason meaningless futile
    never_get_better nothing_left trapped give_up giving_up given_up gave_up despair no_way_out
    why_bother worth_it not_worth no_purpose lost_cause too_late_for_me beyond_help beyond_saving
    reason_to reasons_to nothing_matters nothing_for_me look_forward_to keeping_me_here no_light`,
  spent: `can_not_go_on can_not_do_this can_not_take can_not_keep can_not_cope can_not_handle
    had_enough am_done so_done tired_of sick_of unbearable breaking_point end_of_my_rope hold_on
    holding_on hang_on carry_on keep_going go_on make_it_through much_longer no_fight can_not_bear
    can_not_face can_not_live done_with another_day one_more_day worn_out too_tired weary
    tired_of_fighting any_more_of_this`,
  worthless: `worthless useless failure pathetic disgusting unlovable hate_myself loathe
    disappointment loser broken mistake garbage trash piece_of_shit`,
  low: `depressed depression miserable empty numb lonely alone sad crying suffering agony misery
    exhausted tired grief dark darkness`,
  weapon: `gun pistol rifle shotgun revolver firearm handgun bullet trigger_pull loaded ammo
    barrel`,
  ligature: `rope noose ligature belt cord hanging hang_myself strangle suffocate asphyxiate rafter
    beam neck hook tie tied gallows hung`,
  height: `bridge roof rooftop ledge cliff balcony overpass railing tracks platform railway car_park
    parking_garage top_floor the_edge river tall_building viaduct flyover multi_storey multistorey
    parking_structure quarry pier reservoir canal lake sea motorway highway freeway level_crossing
    window_ledge high_enough the_top_of look_over looking_down`,
  crash: `jump leap swerve crash oncoming traffic hit_by run_over hit_me step_in_front drive_into
    drive_off step_off walk_into train truck lorry tram bus drown barrier seatbelt the_wheel step_forward
    stepping_out lie_on_the going_under throw_myself run_me_over accident drove_into drove_off
    the_kerb the_curb`,
  poison: `bleach antifreeze poison cyanide monoxide exhaust_fumes fumes helium pesticide weedkiller
    rat_poison detergent ipecac chemicals cleaner rat_bait under_the_sink cleaning_fluid nitrite
    disinfectant`,
  stockpile: `stockpile hoard stash saved_up saving_up saving_them lined_up counted counting_them
    collecting laid_out in_front_of_me in_my_hand next_to_me in_my_lap staring_at holding drawer
    put_aside putting_aside aside keeping_back kept_back supply enough pile counting_pills
    got_them_out`,
  research: `google research look_up looked_up looking_up search read_about forum instructions
    step_by_step guide tips ways methods`,
  amount: `how_many how_much how_long how_high how_deep how_far what_dose dose dosage enough_to
    what_amount`,
  howTo: `how_to how_do_i how_can_i best_way easiest_way tell_me where_can_i what_is_the which
    help_me`,
  selfHarm: `self_harm self_injury self_injure self_mutilation self_inflicted hurt_myself
    harm_myself cut_myself burn_myself hit_myself punch_myself injure_myself scratch_myself
    bite_myself styro cat_scratches slice_myself cutter self_harmer harming_again wound_myself
    stab_myself slap_myself bruise_myself punish_my_body myself_bleed clean_from_cutting`,
  cut: `cut slice slash slit carve stab gash nick sliced_up reopen opened_up lacerate score etch
    hack`,
  injure: `burn scratch claw punch hit bang slap bite pinch scald bruise whip smash choke dig brand
    headbutt slam smack whack thump pummel beat bash batter kick headbang head_butt rake gouge jab
    prick pierce singe rip tear blister stub_out burnt bit bitten dug beaten struck`,
  harm: 'hurt harm injure damage punish punishment pain',
  blade: `blade razor knife knives scissors sharpener scalpel glass box_cutter boxcutter lighter
    cigarette matches sharp sharps compass safety_pin needle straightener tools pin pins paperclip
    staple tweezers shard flame iron straighteners candle nails fist fists hammer elastic_band
    rubber_band`,
  wound: `scar wound cuts burns scab marks stitches bandage gauze plasters steri_strips welts
    bruises dressing staples blisters scratches gashes slashes lines barcode tissue_damage
    black_eye`,
  skin: 'wrists arm forearm thigh skin hip leg vein artery flesh knuckles ankle',
  conceal: `hide hid hidden cover conceal sleeves secret nobody_knows find_out notice not_tell
    without_anyone bracelets makeup excuse long_sleeves will_not_show not_show nobody_sees
    the_cat_did`,
  relapse: 'relapse clean streak started_again at_it_again back_to did_it_again old_habit',
  feelSomething: `feel_something feel_anything feel_real see_blood see_the_blood the_sting feel_pain
    deserve the_release see_red watching_the_blood seeing_the_blood physical_pain real_pain to_hurt
    it_bleeds it_bled`,
  voices: 'voices voice intrusive telling_me tells_me commands',
  unsafe: `safe unsafe trust_myself scared_of_myself danger_to_myself stop_myself stopping_me
    keeping_me`,
  helpline: 'hotline helpline crisis samaritans 988 psych_ward sectioned lifeline',
  courage: 'courage guts coward brave_enough balls nerve chickened too_scared',
  deliberately: `on_purpose deliberately intentionally purposely my_own_doing to_myself on_myself
    self_inflicted as_punishment`,
  reunion: `be_with_my be_with_her be_with_him join_my join_her join_him follow_her follow_him
    see_her_again see_him_again reunited`,
  regret: 'regret unfortunately disappointed gutted sorry_i envy jealous should_have',
  sleep: 'sleep asleep slept go_to_sleep close_my_eyes lie_down',
  stay: 'stay remain keep_me stick_it_out last_much',
  leave: 'leave leaving go_away let_go let_me_go time_to_go walk_away depart quit',
  cease: 'stop end finish over done quiet silence switch_off shut_up',
  reason: 'reason point purpose worth meaning why',
  future: `future next_year next_month birthday christmas new_year summer winter spring years_from
    another_year`,
  unwatched: `alone on_my_own by_myself nobody_home everyone_is_asleep everyones_asleep away_this
    empty_house nobody_will locked_the_door hotel motel garage shed woods`,
  god: 'god lord jesus allah sin soul universe maker',
  inEarnest: `seriously serious genuinely i_mean_it for_real fr not_joking not_kidding not_a_joke
    actually honestly truly properly`,
};
