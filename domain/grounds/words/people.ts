import { nameList, wordSet } from './word-set';

/** Model-written: people whom most buyers know, and who are living or died in the last twenty years. */
export const WELL_KNOWN_PEOPLE = nameList(`
  Narendra Modi, Modiji, PM Modi, Amit Shah, Droupadi Murmu, Ram Nath Kovind, Rahul Gandhi, Sonia Gandhi, Priyanka Gandhi
  Manmohan Singh, Yogi Adityanath, Arvind Kejriwal, Kejriwal, Mamata Banerjee, Nitish Kumar, Lalu Prasad, Lalu Yadav
  Akhilesh Yadav, Mayawati, Sharad Pawar, Nitin Gadkari, Rajnath Singh, Nirmala Sitharaman, Chandrababu Naidu, MK Stalin
  Shashi Tharoor, Devendra Fadnavis, Uddhav Thackeray, Bal Thackeray, Jayalalithaa, Karunanidhi, Atal Bihari Vajpayee
  Abdul Kalam, Pranab Mukherjee, Anna Hazare, Donald Trump, Barack Obama, Obama, Joe Biden, Kamala Harris, Vladimir Putin
  Putin, Xi Jinping, Rishi Sunak, Nelson Mandela, King Charles, Queen Elizabeth, Dalai Lama, Pope Francis, Malala
  Baba Ramdev, Swami Ramdev, Jaggi Vasudev, Sri Sri Ravi Shankar, Amritanandamayi
  Mukesh Ambani, Nita Ambani, Anil Ambani, Ambani, Gautam Adani, Ratan Tata, Anand Mahindra, Azim Premji, Narayana Murthy
  Sudha Murty, Sundar Pichai, Satya Nadella, Elon Musk, Bill Gates, Steve Jobs, Jeff Bezos, Mark Zuckerberg, Warren Buffett
  Rakesh Jhunjhunwala, Sachin Tendulkar, Tendulkar, Virat Kohli, MS Dhoni, Dhoni, Rohit Sharma, Kapil Dev, Sunil Gavaskar
  Sourav Ganguly, Rahul Dravid, Virender Sehwag, Yuvraj Singh, Gautam Gambhir, Hardik Pandya, Jasprit Bumrah, Bumrah
  Ravindra Jadeja, Rishabh Pant, Shubman Gill, KL Rahul, Suryakumar Yadav, Smriti Mandhana, Harmanpreet Kaur, Mithali Raj
  Neeraj Chopra, PV Sindhu, Saina Nehwal, Sania Mirza, Mary Kom, Milkha Singh, Manu Bhaker, Sunil Chhetri
  Viswanathan Anand, Lionel Messi, Messi, Cristiano Ronaldo, Ronaldo, David Beckham, Neymar, Maradona, Roger Federer
  Rafael Nadal, Novak Djokovic, Serena Williams, Usain Bolt, Michael Jordan, Tiger Woods
  Amitabh Bachchan, Bachchan, Shah Rukh Khan, Salman Khan, Aamir Khan, Saif Ali Khan, Akshay Kumar, Ajay Devgn
  Hrithik Roshan, Ranbir Kapoor, Ranveer Singh, Anil Kapoor, Shahid Kapoor, Jackie Shroff, Tiger Shroff, Sanjay Dutt
  Sunny Deol, Sonu Sood, Kartik Aaryan, Sushant Singh Rajput, Deepika Padukone, Priyanka Chopra, Aishwarya Rai, Alia Bhatt
  Kareena Kapoor, Katrina Kaif, Anushka Sharma, Madhuri Dixit, Kangana Ranaut, Shilpa Shetty, Shraddha Kapoor, Sunny Leone
  Hema Malini, Rashmika Mandanna, Rajinikanth, Kamal Haasan, Thalapathy Vijay, Ajith Kumar, Allu Arjun, Mahesh Babu
  Pawan Kalyan, Jr NTR, Mammootty, Puneeth Rajkumar, Karan Johar, Rajamouli, Kapil Sharma, Lata Mangeshkar, Asha Bhosle
  AR Rahman, Ilaiyaraaja, Arijit Singh, Shreya Ghoshal, Sonu Nigam, Diljit Dosanjh, Sidhu Moosewala, Honey Singh
  Sanjeev Kapoor, Vikas Khanna, Manish Malhotra, Michael Jackson, Taylor Swift, Beyoncé, Rihanna, Shakira, Justin Bieber
  Lady Gaga, Kim Kardashian, Oprah Winfrey, Tom Cruise, Leonardo DiCaprio, Jackie Chan, Gordon Ramsay
`);

/** Model-written. Those that are also gods, given names or everyday words are left out. */
export const COMMON_SURNAMES = wordSet(`
  agarwal agrawal aggarwal agarwala ahuja ahmed ansari arora awasthi bajpai banerjee bansal basu batra bedi bhalla
  bhandari bhardwaj bhargava bhat bhatia bhatnagar bhatt bhattacharya bhosale biswas chadha chakraborty chatterjee
  chaturvedi chaudhary chauhan chavan chawla chettiar chopra choudhary chowdhury das dasgupta desai deshmukh deshpande
  dhillon dixit doshi dsouza dubey dutta dwivedi fernandes gaikwad gandhi ganguly garg ghosh gill goel gokhale goswami gowda
  goyal grewal grover gulati gupta hegde hussain iyengar iyer jadhav jain jaiswal jha joshi kadam kamath kapoor kapur
  kaur khan khandelwal khanna khatri khurana kohli kothari kulkarni kumar mahajan maheshwari malhotra malik mathur maurya
  mehra mehta menon mishra mittal modi mohanty mondal mukherjee naidu naik nair nambiar nayak pandey pandya parekh parikh
  parmar patel pathak patil patnaik pawar pereira pillai prajapati qureshi rao rastogi rathi rathod rathore rawat reddy
  roy sachdeva saha sahu saini sandhu saxena sen sengupta sethi shah shaikh sharma shenoy shetty shinde shukla siddiqui
  sidhu singh singhal sinha solanki soni sood srivastava tandon thakkar thakur tiwari tripathi trivedi tyagi upadhyay
  varma verma vyas yadav smith johnson williams jones wilson anderson
`);
